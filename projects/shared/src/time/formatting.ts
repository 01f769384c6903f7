import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { tr } from "date-fns/locale/tr";

import type { Language } from "../models";
import { AIRPORT_UTC_OFFSET, type Instant, toAirportIsoTime } from "./airportTime";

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
  const airportTime = new TZDate(new Date(instant), AIRPORT_UTC_OFFSET);
  return format(airportTime, DATE_PATTERNS[style][language], { locale: LOCALES[language] });
}
