import { buildFeedRow } from "@leylek/simulators/feed";
import { expect, it } from "vitest";

import { readFeedStatus } from "../../src/feed/feed-status";
import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, database, logEntries, pollFeed } = await setUpFlightPipeline();

const TEN_MINUTES_LATE = { estimatedDatetime: "2027-01-09T15:00:00" };

async function readProgress(rowFields) {
  await pollFeed([buildFeedRow(rowFields)]);
  const [flight] = await api.getFlights();
  return [flight.status, flight.passengerInstruction];
}

const REMARK_TABLE = [
  // Remark, status on schedule, status when late, passenger instruction
  ["", "scheduled", "delayed", null],
  ["Kontuar Açık", "on_time", "delayed", "check_in_open"],
  ["Kapıya Gidiniz", "on_time", "delayed", "go_to_gate"],
  ["Uçağa Gidiniz", "boarding", "boarding", null],
  ["Son Çağrı", "boarding", "boarding", "last_call"],
  ["Kapı Kapandı", "gate_closed", "gate_closed", null],
  ["İptal", "cancelled", "cancelled", null],
  [" İPTAL ", "cancelled", "cancelled", null],
  ["Zamanında", "on_time", "delayed", null],
  ["Erken Geliş", "on_time", "delayed", null],
  ["Gecikme", "delayed", "delayed", null],
  ["İndi", "landed", "landed", null],
  ["Yeni Kapı Kodu", "scheduled", "delayed", null],
  ["Yeni Bagaj Alım Kodu", "scheduled", "delayed", null],
  ["Kalktı", "departed", "departed", null],
  ["Yönlendirildi", "diverted", "diverted", null],
  ["Buz Çözme", "scheduled", "delayed", null],
];

it.each(REMARK_TABLE)("maps %j on a punctual flight", async (remark, status, _, instruction) => {
  expect(await readProgress({ remark })).toEqual([status, instruction]);
});

it.each(REMARK_TABLE)("maps %j on a late flight", async (remark, _, status, instruction) => {
  expect(await readProgress({ remark, ...TEN_MINUTES_LATE })).toEqual([status, instruction]);
});

it.each([
  [{ remark: "Zamanında", estimatedDatetime: "2027-01-09T14:59:00" }, "on_time"],
  [{ remarkCode: "DVR" }, "diverted"],
  [{ remark: "İndi", carousel: "14" }, "landed"],
  [{ remark: "İndi", baggageRemark: "İlk Bagaj" }, "baggage"],
  [{ remark: "Zamanında", baggageRemark: "İlk Bagaj" }, "on_time"],
])("maps %j to %s", async (rowFields, expectedStatus) => {
  expect(await readProgress(rowFields)).toEqual([expectedStatus, null]);
});

it.each([
  [{ remark: "Kapıya Gidiniz" }, { remark: "" }, ["scheduled", null]],
  [{ remark: "Son Çağrı" }, { remark: "" }, ["boarding", "last_call"]],
  [{ remark: "Kalktı" }, { remark: "" }, ["departed", null]],
  [{ remark: "İptal" }, { remark: "" }, ["cancelled", null]],
  [{ remark: "İptal" }, { remark: "Kontuar Açık" }, ["on_time", "check_in_open"]],
  [{ remark: "Kapıya Gidiniz" }, { remark: "Yeni Kapı Kodu" }, ["on_time", "go_to_gate"]],
  [
    { remark: "Kapıya Gidiniz" },
    { remark: "Yeni Kapı Kodu", ...TEN_MINUTES_LATE },
    ["delayed", "go_to_gate"],
  ],
  [
    { remark: "Kapıya Gidiniz", ...TEN_MINUTES_LATE },
    { remark: "Yeni Kapı Kodu" },
    ["on_time", "go_to_gate"],
  ],
  [TEN_MINUTES_LATE, { remark: "Yeni Kapı Kodu" }, ["scheduled", null]],
  [{ remark: "İndi" }, { remark: "Yeni Bagaj Alım Kodu" }, ["landed", null]],
  [{ remark: "Uçağa Gidiniz" }, { remark: "Buz Çözme" }, ["boarding", null]],
  [{ remark: "Gecikme" }, { remark: "Buz Çözme" }, ["delayed", null]],
])("maps %j followed by %j to %j", async (firstFields, secondFields, expectedProgress) => {
  await pollFeed([buildFeedRow(firstFields)]);

  expect(await readProgress(secondFields)).toEqual(expectedProgress);
});

it("counts the flights with an unknown remark once over repeated reads", async () => {
  await pollFeed(
    ["TK0001", "TK0003"].map((flightNumber) => buildFeedRow({ flightNumber, remark: "Buz Çözme" })),
  );
  await pollFeed();

  const { unknownRemarks } = await readFeedStatus(database);

  expect(unknownRemarks).toEqual([{ remark: "Buz Çözme", flightCount: 2 }]);
});

it("logs an unknown remark", async () => {
  await pollFeed([buildFeedRow({ remark: "Buz Çözme" })]);

  expect(logEntries).toMatchObject([
    { examples: [{ flightNumber: "TK0001", detail: "Buz Çözme" }] },
  ]);
});
