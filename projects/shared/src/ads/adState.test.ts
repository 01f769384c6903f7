import { expect, it } from "vitest";

import { getAdState } from "./adState";

const SCHEDULE = { startsAt: "2027-01-09T10:00:00+03:00", endsAt: "2027-01-09T12:00:00+03:00" };

it.each([
  ["scheduled", "09:59:59"],
  ["running", "10:00:00"],
  ["running", "11:59:59"],
  ["ended", "12:00:00"],
])("an ad from 10:00 to 12:00 is %s at %s", (expectedState, clockTime) => {
  expect(getAdState(SCHEDULE, new Date(`2027-01-09T${clockTime}+03:00`))).toBe(expectedState);
});
