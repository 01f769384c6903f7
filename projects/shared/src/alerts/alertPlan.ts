import type { AlertType, NotifiedState } from "../models";
import { type AlertChange, type AlertFlight, detectAlertChanges } from "./alertChanges";

export interface AlertPlan {
  /** Empty when the device has switched off the type of every change. */
  changes: AlertChange[];
  /** To be stored when the message is accepted, or at once when `changes` is empty. */
  nextState: NotifiedState;
}

/** Replaces a null estimate with the scheduled time, so that a later retiming is a change. */
export function getNotifiedState(flight: AlertFlight): NotifiedState {
  const { status, passengerInstruction, gate, carousel } = flight;
  const estimatedTime = flight.estimatedTime ?? flight.scheduledTime;
  return { status, passengerInstruction, gate, estimatedTime, carousel };
}

/** A message states the whole flight. An emptied gate or carousel keeps its last value. */
function getStateAfterMessage(lastState: NotifiedState, flight: AlertFlight): NotifiedState {
  return {
    ...getNotifiedState(flight),
    gate: flight.gate ?? lastState.gate,
    carousel: flight.carousel ?? lastState.carousel,
  };
}

/**
 * Records a change that is switched off, so that switching it on later sends no outdated alert.
 * The other fields keep their baseline, since the traveller was told nothing.
 */
function applyMutedChange(
  state: NotifiedState,
  type: AlertType,
  flight: AlertFlight,
): NotifiedState {
  const { status, passengerInstruction, estimatedTime } = getNotifiedState(flight);
  if (type === "status") return { ...state, status, passengerInstruction };
  // A move into or out of `delayed` belongs to the time change that caused it.
  if (type === "time") return { ...state, status, estimatedTime };
  return { ...state, [type]: flight[type] };
}

/** Applies a device's `alertTypes` to the changes of `flight`. Returns null when there are none. */
export function planAlert(
  lastNotifiedState: NotifiedState,
  flight: AlertFlight,
  alertTypes: readonly AlertType[],
): AlertPlan | null {
  const allChanges = detectAlertChanges(lastNotifiedState, flight);
  if (allChanges.length === 0) return null;

  const changes = allChanges.filter((change) => alertTypes.includes(change.type));
  if (changes.length > 0) {
    return { changes, nextState: getStateAfterMessage(lastNotifiedState, flight) };
  }
  const nextState = allChanges.reduce(
    (state, change) => applyMutedChange(state, change.type, flight),
    lastNotifiedState,
  );
  return { changes, nextState };
}
