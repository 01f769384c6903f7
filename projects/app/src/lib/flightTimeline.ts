import { type FlightChangeEvent, formatTimeWithDate, STATUS_LABELS } from "@leylek/shared";

import type { Localization } from "../i18n/useLocalization";
import { formatCounters } from "./journeyText";

/** The changes of one feed read. */
export interface TimelineEntry {
  changedAt: string;
  descriptions: string[];
}

/** Returns null for a cleared value, and for a status that this app version does not know. */
function formatChangeEvent(
  { field, value, previousValue }: FlightChangeEvent,
  now: Date,
  { t, language }: Localization,
): string | null {
  if (value === null) return null;
  if (field === "status" || field === "passengerInstruction") {
    return new Map(Object.entries(STATUS_LABELS)).get(value)?.[language] ?? null;
  }

  function formatValue(rawValue: string): string {
    if (field === "checkInCounters") return formatCounters(rawValue);
    const isTime = field === "scheduledTime" || field === "estimatedTime";
    return isTime ? formatTimeWithDate(rawValue, now, language) : rawValue;
  }
  const description = t(`timeline.${field}`, { value: formatValue(value) });
  if (previousValue === null) return description;
  return `${description} (${t("phase.previousValue", { value: formatValue(previousValue) })})`;
}

/** `changeEvents` are oldest first, and the entries newest first. */
export function listTimelineEntries(
  changeEvents: FlightChangeEvent[],
  now: Date,
  localization: Localization,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const event of changeEvents) {
    const description = formatChangeEvent(event, now, localization);
    if (description === null) continue;
    const [newestEntry] = entries;
    if (newestEntry?.changedAt === event.changedAt) newestEntry.descriptions.push(description);
    else entries.unshift({ changedAt: event.changedAt, descriptions: [description] });
  }
  return entries;
}
