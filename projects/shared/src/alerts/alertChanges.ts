import { millisecondsInMinute } from "date-fns/constants";

import { type DisplayStatus, isCancelledOrDiverted, isFlightFinished } from "../flights";
import type { Flight, FlightStatus, NotifiedState, PassengerInstruction } from "../models";

const MIN_TIME_CHANGE_MS = 10 * millisecondsInMinute;

/** The statuses that say only how punctual a flight is. */
const PUNCTUALITY_STATUSES = new Set<FlightStatus>(["scheduled", "on_time", "delayed"]);

/** The fields of a flight that alerts read. */
export type AlertFlight = NotifiedState &
  Pick<Flight, "direction" | "cityName" | "scheduledTime" | "actualTime">;

export type AlertChange =
  | { type: "status"; previousValue: DisplayStatus; value: DisplayStatus }
  | { type: "time"; previousValue: string; value: string }
  | { type: "gate" | "carousel"; previousValue: string | null; value: string };

/** A null estimate compares as the scheduled time. */
function getExpectedTime(state: NotifiedState, flight: AlertFlight): string {
  return state.estimatedTime ?? flight.scheduledTime;
}

function getTimeShiftMs(lastState: NotifiedState, flight: AlertFlight): number {
  const previousMs = Date.parse(getExpectedTime(lastState, flight));
  return Math.abs(Date.parse(getExpectedTime(flight, flight)) - previousMs);
}

function getAlertInstruction({ passengerInstruction }: NotifiedState): PassengerInstruction | null {
  return passengerInstruction === "check_in_open" ? null : passengerInstruction;
}

function hasStatusChanged(lastState: NotifiedState, flight: AlertFlight): boolean {
  if (lastState.status === flight.status) return false;
  // The feed clears its baggage remark when the last bag is delivered.
  if (lastState.status === "baggage" && flight.status === "landed") return false;

  const statuses = [lastState.status, flight.status];
  if (!statuses.every((status) => PUNCTUALITY_STATUSES.has(status))) return true;
  // With a new estimate, a move into or out of `delayed` alerts only as a time change.
  return statuses.includes("delayed") && getTimeShiftMs(lastState, flight) === 0;
}

function detectStatusChange(lastState: NotifiedState, flight: AlertFlight): AlertChange | null {
  const previousValue = getAlertInstruction(lastState) ?? lastState.status;
  const instruction = getAlertInstruction(flight);
  if (instruction !== null && instruction !== previousValue) {
    return { type: "status", previousValue, value: instruction };
  }
  if (!hasStatusChanged(lastState, flight)) return null;
  // An instruction that still applies is not what the new status replaces.
  const replacedValue = instruction === null ? previousValue : lastState.status;
  return { type: "status", previousValue: replacedValue, value: flight.status };
}

function detectTimeChange(lastState: NotifiedState, flight: AlertFlight): AlertChange | null {
  if (getTimeShiftMs(lastState, flight) < MIN_TIME_CHANGE_MS) return null;
  const previousValue = getExpectedTime(lastState, flight);
  return { type: "time", previousValue, value: getExpectedTime(flight, flight) };
}

function detectAssignmentChange(
  type: "gate" | "carousel",
  lastState: NotifiedState,
  flight: AlertFlight,
): AlertChange | null {
  const value = flight[type];
  const previousValue = lastState[type];
  return value === null || value === previousValue ? null : { type, previousValue, value };
}

/** False for a value that no longer concerns a traveller, such as a cancelled flight's gate. */
export function isAlertTypeRelevant(type: AlertChange["type"], flight: AlertFlight): boolean {
  if (type === "status") return true;
  return type === "carousel" ? !isCancelledOrDiverted(flight) : !isFlightFinished(flight);
}

/** Returns what a traveller who knows `lastNotifiedState` must be told, in message order. */
export function detectAlertChanges(
  lastNotifiedState: NotifiedState,
  flight: AlertFlight,
): AlertChange[] {
  return [
    detectAssignmentChange("gate", lastNotifiedState, flight),
    detectStatusChange(lastNotifiedState, flight),
    detectTimeChange(lastNotifiedState, flight),
    detectAssignmentChange("carousel", lastNotifiedState, flight),
  ]
    .filter((change) => change !== null)
    .filter((change) => isAlertTypeRelevant(change.type, flight));
}
