import { buildFeedRow } from "@leylek/simulators/feed";
import { expect, it } from "vitest";

import { parseFeedRow } from "./feed-row";

const BOARD = { direction: "departure", scope: "international" };

it("ignores a placeholder estimate", () => {
  const row = parseFeedRow(buildFeedRow({ estimatedDatetime: "0001-01-01T00:00:00" }), BOARD);

  expect(row).toMatchObject({ scheduledTime: "2027-01-09T14:50:00+03:00", estimatedTime: null });
});

it.each(["0000-01-01T00:00:00", "9999-12-31T23:59:59", "2027-01-09T14:50:00Z"])(
  "skips a row that is scheduled for %s",
  (scheduledDatetime) => {
    expect(parseFeedRow(buildFeedRow({ scheduledDatetime }), BOARD)).toEqual({
      flightNumber: "TK0001",
      reason: expect.stringMatching(/^scheduledDatetime: /),
    });
  },
);

it.each([null, 7, "TK0001"])("skips the row %j", (value) => {
  expect(parseFeedRow(value, BOARD)).toEqual({
    flightNumber: "",
    reason: expect.stringMatching(/^row: /),
  });
});
