import {
  type DailyHours,
  formatAirportDate,
  formatAirportTime,
  getAirportDate,
  isOpenAllDay,
  type TerminalPoint,
} from "@leylek/shared";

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

export function formatDailyHours(hours: DailyHours | null): string {
  if (!hours) return "Closed";
  return isOpenAllDay(hours) ? "24 hours" : `${hours.open}–${hours.close}`;
}

export function formatPosition({ x, y }: TerminalPoint): string {
  const eastWest = `${Math.round(Math.abs(x))} m ${x < 0 ? "west" : "east"}`;
  const northSouth = `${Math.round(Math.abs(y))} m ${y > 0 ? "south" : "north"}`;
  return `${eastWest} and ${northSouth} of passport control.`;
}
