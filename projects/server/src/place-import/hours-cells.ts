import {
  type DailyHours,
  isOpenAllDay,
  normalizeSearchText,
  type PlaceContent,
} from "@leylek/shared";
import { minutesInDay, minutesInHour } from "date-fns/constants";

import type { CellType } from "./cell-types";

const CLOSED_PATTERN = /^(closed|kapali)$/;
const ALL_DAY_WORDS_PATTERN = /^(open)?24(h|hrs|hours|saat|saatacik)$/;
const ALL_WEEK_PATTERN = /^(24\/7|7\/24)$/;
const RANGE_SEPARATOR_PATTERN = /[-‐‑–—−]|\bto\b/i;
/** 6, 6:00, 06.00, 6,30, 0600, 06:00:00 and 6 pm. */
const CLOCK_PATTERN = /^(\d{1,2})(?:[:.,]?([0-5]\d)(?::00)?)?\s*(?:([ap])\.?m\.?)?$/i;
/** An Excel time that lost its format. Of the short fractions, 0.15 and 0.3 are typed times. */
const DAY_FRACTION_PATTERN = /^0[.,](25|5|75|\d{3,})$/;
/** Excel turns a typed 6.30 into 6.3. It is unknown whether 6.5 was 6.50 or half past six. */
const SHORTENED_MINUTES_PATTERN = /^\d{1,2}[.,][0-4]$/;
/** Without minutes or am/pm, 1 to 12 may be an hour of the 12-hour clock. */
const AMBIGUOUS_HOUR_PATTERN = /^([1-9]|1[0-2])$/;

type DayState = "closed" | "all_day" | "unknown";
export type DayHours = DailyHours | DayState;

function parseMinuteOfDay(text: string): number | undefined {
  if (DAY_FRACTION_PATTERN.test(text)) {
    return Math.round(Number(text.replace(",", ".")) * minutesInDay);
  }
  const match = CLOCK_PATTERN.exec(SHORTENED_MINUTES_PATTERN.test(text) ? `${text}0` : text);
  if (!match) return undefined;

  const [, hourText, minuteText = "0", meridiem] = match;
  let hour = Number(hourText);
  if (meridiem) {
    if (hour > 12) return undefined;
    hour = (hour % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0);
  }
  const minuteOfDay = hour * minutesInHour + Number(minuteText);
  return minuteOfDay <= minutesInDay ? minuteOfDay : undefined;
}

function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor((minuteOfDay % minutesInDay) / minutesInHour);
  return [hour, minuteOfDay % minutesInHour].map((part) => String(part).padStart(2, "0")).join(":");
}

function parseDayState(text: string): DayState | undefined {
  if (text === "") return "unknown";
  const words = normalizeSearchText(text);
  if (CLOSED_PATTERN.test(words)) return "closed";
  return ALL_DAY_WORDS_PATTERN.test(words) || ALL_WEEK_PATTERN.test(text) ? "all_day" : undefined;
}

export function toDayHours(openMinute: number, closeMinute: number): DayHours {
  if (closeMinute - openMinute === minutesInDay) return "all_day";
  return { open: formatMinuteOfDay(openMinute), close: formatMinuteOfDay(closeMinute) };
}

function parseRange(text: string): DayHours | undefined {
  const parts = text.split(RANGE_SEPARATOR_PATTERN).map((part) => part.trim());
  const [openMinute, closeMinute] = parts.map(parseMinuteOfDay);
  if (parts.length !== 2 || openMinute === undefined || closeMinute === undefined) return undefined;
  // "9-5" may close at 17:00, or overnight at 05:00.
  const isAmbiguous =
    closeMinute <= openMinute && parts.every((part) => AMBIGUOUS_HOUR_PATTERN.test(part));
  return isAmbiguous ? undefined : toDayHours(openMinute, closeMinute);
}

export const RANGE_CELL: CellType<DayHours> = {
  parseText: (text) => parseDayState(text) ?? parseRange(text),
  message: "Enter one range on the 24-hour clock, such as 06:00-22:00, or 24h, or Closed.",
};

/** A time is its minute of the day. */
export const TIME_CELL: CellType<number | DayState> = {
  parseText: (text) => parseDayState(text) ?? parseMinuteOfDay(text),
  message: "Enter a time with a colon, such as 06:30.",
};

export function getDayHours(
  { hours, open24 }: Pick<PlaceContent, "hours" | "open24">,
  weekdayIndex: number,
): DayHours {
  if (open24) return "all_day";
  if (!hours) return "unknown";
  const dailyHours = hours[weekdayIndex];
  if (!dailyHours) return "closed";
  return isOpenAllDay(dailyHours) ? "all_day" : dailyHours;
}

export function formatDayHours(dayHours: DayHours): string {
  if (typeof dayHours === "object") return `${dayHours.open}-${dayHours.close}`;
  return { closed: "Closed", all_day: "24h", unknown: "" }[dayHours];
}
