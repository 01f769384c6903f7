import { expect, it } from "vitest";

import { extractMetar, parseObservation } from "./metar";

const NOW = new Date("2027-01-09T10:52:37Z");

it.each([
  ["CAVOK 14/08 Q1018", "clear"],
  ["9999 NSC 14/08 Q1018", "clear"],
  ["9999 SCT030 14/08 Q1018", "partly_cloudy"],
  ["9999 FEW012 BKN022 14/08 Q1018", "cloudy"],
  ["0200 FG VV001 08/08 Q1018", "fog"],
  ["4000 BR NSC 09/08 Q1018", "haze"],
  ["5000 -DZ BR OVC004 09/08 Q1018", "drizzle"],
  ["3500 -SHRA BCFG BKN011 09/08 Q1018", "rain"],
  ["1500 RASN BKN011 01/00 Q1018", "snow"],
  ["3000 SHGR BKN020CB 09/08 Q1018", "hail"],
  ["3000 +TSRA BKN020CB 19/18 Q1018", "thunderstorm"],
  ["9999 BKN022 01/M03 Q1034 RESHSN", "cloudy"],
  ["9999 VCTS SCT030 19/18 Q1018", "partly_cloudy"],
  ["9999 DRSN SCT030 M04/M08 Q1018", "partly_cloudy"],
  ["9999 SCT030 19/18 Q1018 TEMPO TSRA BKN020CB", "partly_cloudy"],
  ["CAVOK 09/08 Q1018 BECMG 0800 FG", "clear"],
])("reads %s as %s", (groups, expectedCondition) => {
  const observation = parseObservation(`LTFM 091050Z 03012KT ${groups}`, NOW);

  expect(observation.conditionCode).toBe(expectedCondition);
});

it.each([
  ["M03/M05", -3],
  ["M00/M01", 0],
  ["31/12", 31],
])("reads the temperature group %s as %i °C", (group, expectedTempC) => {
  const observation = parseObservation(`LTFM 091050Z 03012KT CAVOK ${group} Q1018`, NOW);

  expect(observation.tempC).toBe(expectedTempC);
});

it("dates a report from the last day of the previous month", () => {
  const receivedAt = new Date("2027-03-01T00:05:37Z");

  const observation = parseObservation("LTFM 282350Z 03012KT CAVOK 14/08 Q1018", receivedAt);

  expect(observation.observedAt).toBe("2027-03-01T02:50:00+03:00");
});

it.each(["", "LTFM 091050Z NIL", "LTFM 091050Z 03012KT CAVOK ///// Q1018"])(
  "finds no observation in %j",
  (metar) => {
    expect(parseObservation(metar, NOW)).toBeNull();
  },
);

it.each([
  "METAR LTFM 091050Z CAVOK 14/08\n",
  "METAR COR LTFM 091050Z CAVOK 14/08=",
  "2027/01/09 10:50\r\nLTFM 091050Z CAVOK 14/08\r\n",
  "LTFM 091050Z CAVOK 14/08\nLTFM 091020Z CAVOK 13/08\n",
])("extracts the first report of %j", (text) => {
  expect(extractMetar(text)).toBe("LTFM 091050Z CAVOK 14/08");
});
