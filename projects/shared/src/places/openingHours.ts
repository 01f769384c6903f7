import { daysInWeek, minutesInDay, minutesInHour } from "date-fns/constants";

import type { DailyHours, Language, Place } from "../models";
import { formatAirportTime, getAirportDate } from "../time";
import { WEEKDAY_LABELS } from "./labels";

// From yesterday, whose hours may run overnight, to the same weekday of next week.
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** A 24-hour day in a week whose other days differ. */
export const ALL_DAY_HOURS: DailyHours = { open: "00:00", close: "00:00" };

type PlaceHours = Pick<Place, "hours" | "open24">;

export type OpeningState =
  | { kind: "open_24_hours" }
  | { kind: "open_until"; time: string }
  /** `weekdayIndex` is 0 for Monday, or null when the place opens later today. */
  | { kind: "opens_later"; time: string; weekdayIndex: number | null }
  /** Closed on every day of the week. */
  | { kind: "closed" }
  | { kind: "unknown" };

/** `startMinute` and `endMinute` count from today's midnight. */
interface OpeningInterval extends DailyHours {
  weekdayIndex: number;
  startMinute: number;
  endMinute: number;
}

/** Returns the index into `Place.hours` of the Istanbul date of `now`: 0 for Monday. */
export function getAirportWeekdayIndex(now: Date): number {
  const sundayFirstIndex = new Date(getAirportDate(now)).getUTCDay();
  return (sundayFirstIndex + daysInWeek - 1) % daysInWeek;
}

export function isOpenAllDay({ open, close }: DailyHours): boolean {
  return open === ALL_DAY_HOURS.open && close === ALL_DAY_HOURS.close;
}

function parseMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * minutesInHour + Number(clockTime.slice(3));
}

function listOpeningIntervals(hours: (DailyHours | null)[], now: Date): OpeningInterval[] {
  const todayIndex = getAirportWeekdayIndex(now);
  return DAY_OFFSETS.flatMap((dayOffset) => {
    const weekdayIndex = (todayIndex + dayOffset + daysInWeek) % daysInWeek;
    const dailyHours = hours[weekdayIndex];
    if (!dailyHours) return [];
    const closeDayOffset = dailyHours.close <= dailyHours.open ? dayOffset + 1 : dayOffset;
    return {
      ...dailyHours,
      weekdayIndex,
      startMinute: dayOffset * minutesInDay + parseMinuteOfDay(dailyHours.open),
      endMinute: closeDayOffset * minutesInDay + parseMinuteOfDay(dailyHours.close),
    };
  });
}

/** Returns the last of the contiguous intervals from the one that contains `minute`, if any does. */
function findClosingInterval(intervals: OpeningInterval[], minute: number): OpeningInterval | null {
  const interval = intervals.find(
    ({ startMinute, endMinute }) => startMinute <= minute && minute < endMinute,
  );
  return interval ? (findClosingInterval(intervals, interval.endMinute) ?? interval) : null;
}

export function getOpeningState(place: PlaceHours, now: Date): OpeningState {
  if (place.open24) return { kind: "open_24_hours" };
  if (!place.hours) return { kind: "unknown" };

  const intervals = listOpeningIntervals(place.hours, now);
  const nowMinute = parseMinuteOfDay(formatAirportTime(now));
  const closingInterval = findClosingInterval(intervals, nowMinute);
  if (closingInterval) {
    return closingInterval.endMinute - nowMinute > minutesInDay
      ? { kind: "open_24_hours" }
      : { kind: "open_until", time: closingInterval.close };
  }

  const nextInterval = intervals.find(({ startMinute }) => startMinute > nowMinute);
  if (!nextInterval) return { kind: "closed" };
  const weekdayIndex = nextInterval.startMinute < minutesInDay ? null : nextInterval.weekdayIndex;
  return { kind: "opens_later", time: nextInterval.open, weekdayIndex };
}

/** Returns null when the hours of `place` are unknown. */
export function isPlaceOpen(place: PlaceHours, now: Date): boolean | null {
  const { kind } = getOpeningState(place, now);
  if (kind === "unknown") return null;
  return kind === "open_24_hours" || kind === "open_until";
}

/** Returns the text of the opening hours chip. */
export function formatOpeningState(state: OpeningState, language: Language): string {
  switch (state.kind) {
    case "open_24_hours":
      return { en: "Open 24 hours", tr: "24 saat açık" }[language];
    case "open_until":
      return { en: `Open until ${state.time}`, tr: `Açık · kapanış ${state.time}` }[language];
    case "opens_later": {
      const weekday = state.weekdayIndex === null ? null : WEEKDAY_LABELS[state.weekdayIndex];
      const time = weekday ? `${weekday.short[language]} ${state.time}` : state.time;
      return { en: `Opens ${time}`, tr: `Açılış ${time}` }[language];
    }
    case "closed":
      return { en: "Closed", tr: "Kapalı" }[language];
    case "unknown":
      return { en: "Hours not listed", tr: "Saat bilgisi yok" }[language];
  }
}
