import { formatAirportDate, formatAirportTime, getAirportDate } from "@leylek/shared";

export function formatNumber(value: number): string {
  return value.toLocaleString("en-GB");
}

/** Returns "1 place" or "2,000 places". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** Returns the Istanbul date as "9 Jan 2027". */
export function formatDate(isoTime: string): string {
  return `${formatAirportDate(isoTime, "en", "dayMonth")} ${getAirportDate(isoTime).slice(0, 4)}`;
}

/** Returns the Istanbul time as "9 Jan 2027, 14:50". */
export function formatDateTime(isoTime: string): string {
  return `${formatDate(isoTime)}, ${formatAirportTime(isoTime)}`;
}

/** Rounds up, so that a file just over a limit never reads the same as the limit. */
export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / 100_000) / 10} MB`;
}
