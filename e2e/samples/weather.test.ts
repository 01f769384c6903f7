import { extractMetar, parseObservation } from "@leylek/server/weather/metar";
import { expect, it } from "vitest";

import { readSampleCsv } from "./sample-data";

function parseSampleFile(relativePath) {
  return readSampleCsv(relativePath).map((row) => {
    const metar = extractMetar(row.raw);
    const observation = parseObservation(metar, new Date(row.observed_utc || "2026-03-20"));
    return { ...row, station: metar.slice(0, 4), observation };
  });
}

const istanbulReports = parseSampleFile("weather/ltfm-metars.csv");
const worldReports = parseSampleFile("weather/world-metars.csv");
const availableReports = worldReports.filter(({ observation }) => observation !== null);

it("reads the temperature and condition of the 8 Istanbul reports", () => {
  const summaries = istanbulReports.map(
    ({ observation }) => `${observation.tempC} ${observation.conditionCode}`,
  );

  expect(summaries).toEqual([
    "6 clear",
    "6 rain",
    "21 clear",
    "9 cloudy",
    "18 cloudy",
    "7 cloudy",
    "1 cloudy",
    "16 clear",
  ]);
});

it("counts the three reports without a parsable temperature as unavailable", () => {
  const unavailableReports = worldReports.filter(({ observation }) => observation === null);

  expect(unavailableReports.map(({ station }) => station)).toEqual(["MPBO", "PASC", "PAKU"]);
});

// temp_c has tenths where a remark gives them; the temperature group has whole degrees.
it.each(availableReports)("reads $temp_c °C at $station", ({ observation, temp_c }) => {
  expect(observation.tempC).toBe(Math.round(Number(temp_c)));
});

it.each(availableReports)(
  "reads the time $observed_utc at $station",
  ({ observation, observed_utc }) => {
    expect(new Date(observation.observedAt).toISOString()).toBe(observed_utc);
  },
);

it.each([
  ["clear", "KDTA GAMB"],
  ["partly_cloudy", "OPST CYRT SKGP"],
  ["cloudy", "CYKO MDBH BIBD"],
  ["fog", "K3N8 PACD SKBG"],
  ["haze", "KVAF KTVF OPFA DAUH DAUE DAOR GMML OEJN KQOA"],
  ["drizzle", "KVGC KRVL CYSB CYAM GMMW MGCB"],
  ["rain", "YBCS YHID CYBW CYHE CYQZ MYSM CYET K0R0 KPLU MUHG SBMQ CYPQ MBPV ENRA LTFM ENSH"],
  ["snow", "CYDQ KPTD CYED CYUB CYEG KMSS RJSM RJSS CYRB CYPC CYYB BIIS RJSO BIGR"],
  ["thunderstorm", "HKEM HKNI VEDO VAJB FBKE"],
])("reads the condition %s at %s", (conditionCode, expectedStations) => {
  const stations = availableReports
    .filter(({ observation }) => observation.conditionCode === conditionCode)
    .map(({ station }) => station);

  expect(stations.join(" ")).toBe(expectedStations);
});
