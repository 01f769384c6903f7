import { expect, it } from "vitest";

import { mergeWeekdayChanges } from "./import-changes";

const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];
const WEEK_CHANGES = WEEKDAYS.map((column) => ({ column, previousValue: "", value: "24h" }));
const FLOOR_CHANGE = { column: "Floor", previousValue: "1", value: "2" };

it("merges seven equal weekday changes", () => {
  expect(mergeWeekdayChanges([FLOOR_CHANGE, ...WEEK_CHANGES])).toEqual([
    FLOOR_CHANGE,
    { column: "Every day", previousValue: "", value: "24h" },
  ]);
});

it.each([
  ["is unchanged", FLOOR_CHANGE],
  ["gets other hours", { column: "Sunday", previousValue: "", value: "Closed" }],
  ["had other hours", { column: "Sunday", previousValue: "Closed", value: "24h" }],
])("keeps every change when Sunday %s", (_name, lastChange) => {
  const changes = WEEK_CHANGES.with(6, lastChange);

  expect(mergeWeekdayChanges(changes)).toEqual(changes);
});
