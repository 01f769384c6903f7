import { minutesInHour } from "date-fns/constants";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { tr } from "date-fns/locale/tr";
import { parseISO } from "date-fns/parseISO";

import type { Language } from "../models";
import { getAirportDate, type Instant, toAirportIsoTime } from "./airportTime";

const LOCALES = { en: enUS, tr };

const DATE_PATTERNS = {
  /** 9 Jan */
  dayMonth: { en: "d MMM", tr: "d MMM" },
  /** Sat 9 Jan */
  short: { en: "EEE d MMM", tr: "d MMM EEE" },
  /** Saturday, 9 January */
  long: { en: "EEEE, d MMMM", tr: "d MMMM EEEE" },
  /** 9 January 2027 */
  withYear: { en: "d MMMM yyyy", tr: "d MMMM yyyy" },
  /** Saturday */
  weekday: { en: "EEEE", tr: "EEEE" },
};

/** Returns the Istanbul time of `instant` as `HH:mm`. */
export function formatAirportTime(instant: Instant): string {
  return toAirportIsoTime(instant).slice(11, 16);
}

export function formatAirportDate(
  instant: Instant,
  language: Language,
  style: keyof typeof DATE_PATTERNS = "short",
): string {
  // parseISO and format both use the system time zone, so the calendar date is preserved.
  const calendarDate = parseISO(getAirportDate(instant));
  return format(calendarDate, DATE_PATTERNS[style][language], { locale: LOCALES[language] });
}

/** Returns `HH:mm`, preceded by the date unless `instant` falls on the Istanbul date of `now`. */
export function formatTimeWithDate(instant: Instant, now: Date, language: Language): string {
  const time = formatAirportTime(instant);
  if (getAirportDate(instant) === getAirportDate(now)) return time;
  return `${formatAirportDate(instant, language, "dayMonth")} ${time}`;
}

export const DURATION_UNITS = {
  en: { hour: "h", minute: "min" },
  tr: { hour: "sa", minute: "dk" },
};

/** Returns "45 min", "2 h" or "1 h 30 min". `totalMinutes` must not be negative. */
export function formatDuration(totalMinutes: number, language: Language): string {
  const units = DURATION_UNITS[language];
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} ${units.minute}`;
  if (minutes === 0) return `${hours} ${units.hour}`;
  return `${hours} ${units.hour} ${minutes} ${units.minute}`;
}
