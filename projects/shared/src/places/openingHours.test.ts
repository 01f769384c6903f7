import { buildPlace, buildWeeklyHours } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { formatOpeningState, getOpeningState, isPlaceOpen } from "./openingHours";

const DAY_HOURS = { open: "09:00", close: "17:00" };
const NIGHT_HOURS = { open: "18:00", close: "03:00" };
const FULL_DAY_HOURS = { open: "00:00", close: "00:00" };

const PLACES = {
  daily: buildPlace({ hours: buildWeeklyHours("06:00", "22:00") }),
  weekdays: buildPlace({ hours: [...Array(5).fill(DAY_HOURS), null, null] }),
  saturday: buildPlace({ hours: [null, null, null, null, null, DAY_HOURS, null] }),
  saturdayNight: buildPlace({ hours: [null, null, null, null, null, NIGHT_HOURS, null] }),
  sundayNight: buildPlace({ hours: [null, null, null, null, null, null, NIGHT_HOURS] }),
  weekend: buildPlace({
    hours: [null, null, null, null, null, FULL_DAY_HOURS, { open: "00:00", close: "12:00" }],
  }),
  fullDays: buildPlace({ hours: buildWeeklyHours("00:00", "00:00") }),
  open24: buildPlace({ open24: true }),
  closed: buildPlace({ hours: Array(7).fill(null) }),
  unknown: buildPlace({ hours: null }),
};

// 9 January 2027 is a Saturday.
describe("isPlaceOpen", () => {
  it.each([
    ["daily", "2027-01-09T05:59", false],
    ["daily", "2027-01-09T06:00", true],
    ["daily", "2027-01-09T21:30", true],
    ["daily", "2027-01-09T22:00", false],
    ["weekdays", "2027-01-08T12:00", true],
    ["weekdays", "2027-01-09T12:00", false],
    ["saturdayNight", "2027-01-09T01:00", false],
    ["saturdayNight", "2027-01-09T23:59", true],
    ["saturdayNight", "2027-01-10T01:00", true],
    ["saturdayNight", "2027-01-10T03:00", false],
    ["sundayNight", "2027-01-11T02:59", true],
    ["fullDays", "2027-01-09T00:00", true],
    ["open24", "2027-01-09T03:00", true],
    ["closed", "2027-01-09T12:00", false],
    ["unknown", "2027-01-09T12:00", null],
  ] as const)("with %s hours at %s returns %j", (hoursName, localTime, expected) => {
    expect(isPlaceOpen(PLACES[hoursName], new Date(`${localTime}+03:00`))).toBe(expected);
  });
});

describe("the opening hours chip", () => {
  it.each([
    ["open24", "2027-01-09T12:00", "Open 24 hours", "24 saat açık"],
    ["fullDays", "2027-01-09T23:30", "Open 24 hours", "24 saat açık"],
    ["daily", "2027-01-09T12:00", "Open until 22:00", "Açık · kapanış 22:00"],
    ["saturdayNight", "2027-01-10T01:00", "Open until 03:00", "Açık · kapanış 03:00"],
    ["weekend", "2027-01-09T23:30", "Open until 12:00", "Açık · kapanış 12:00"],
    ["saturdayNight", "2027-01-09T12:00", "Opens 18:00", "Açılış 18:00"],
    ["daily", "2027-01-09T23:00", "Opens Sun 06:00", "Açılış Paz 06:00"],
    ["weekdays", "2027-01-09T12:00", "Opens Mon 09:00", "Açılış Pzt 09:00"],
    ["saturday", "2027-01-09T18:00", "Opens Sat 09:00", "Açılış Cts 09:00"],
    ["closed", "2027-01-09T12:00", "Closed", "Kapalı"],
    ["unknown", "2027-01-09T12:00", "Hours not listed", "Saat bilgisi yok"],
  ] as const)("with %s hours at %s reads %j", (hoursName, localTime, en, tr) => {
    const state = getOpeningState(PLACES[hoursName], new Date(`${localTime}+03:00`));

    expect([formatOpeningState(state, "en"), formatOpeningState(state, "tr")]).toEqual([en, tr]);
  });
});
