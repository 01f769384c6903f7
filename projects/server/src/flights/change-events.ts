import { type FlightChangeEvent, getDelayMinutes, getEffectiveTime } from "@leylek/shared";

import type { StoredFlight } from "./stored-flight";

/** A field that becomes empty is not an event: the feed blanks values and restores them. */
export function listChangeEvents(
  previous: StoredFlight,
  current: StoredFlight,
): FlightChangeEvent[] {
  const values: [FlightChangeEvent["field"], string | null, string | null][] = [
    ["scheduledTime", previous.scheduledTime, current.scheduledTime],
    ["estimatedTime", getEffectiveTime(previous), getEffectiveTime(current)],
    ["status", previous.status, current.status],
    ["passengerInstruction", previous.passengerInstruction, current.passengerInstruction],
    ["checkInCounters", previous.checkInCounters, current.checkInCounters],
    ["gate", previous.lastAssignedGate, current.lastAssignedGate],
    ["carousel", previous.lastAssignedCarousel, current.lastAssignedCarousel],
  ];
  const isEstimateOnSchedule = getDelayMinutes(previous) === 0 && getDelayMinutes(current) === 0;
  const changedAt = current.updatedAt;
  return values
    .map(([field, previousValue, value]) => ({ field, previousValue, value, changedAt }))
    .filter(({ previousValue, value }) => value !== null && value !== previousValue)
    .filter(({ field }) => !(field === "estimatedTime" && isEstimateOnSchedule));
}
