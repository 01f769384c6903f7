import {
  type AlertMessage,
  type Flight,
  flightDetailSchema,
  formatAlertMessage,
  getAirportDate,
  getNotifiedState,
  isFlightFinished,
  planAlert,
  type PushData,
  serializeFlightState,
} from "@leylek/shared";
import axios from "axios";

import { DEV_URLS } from "./devUrls";
import type { RecordedTag } from "./fakePushGateway";

const POLL_INTERVAL_MS = 500;
// The server reads the flights that are more than 4 h away only every 10 min.
const FEED_READ_TIMEOUT_MS = 720_000;

export type ScriptedAlert = AlertMessage & PushData;

async function fetchFlight(flightId: string): Promise<Flight> {
  const response = await axios.get(`${DEV_URLS.api}/flights/${flightId}`);
  return flightDetailSchema.parse(response.data).flight;
}

async function waitForGate(flightId: string, gate: string): Promise<Flight> {
  const deadlineMs = Date.now() + FEED_READ_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const flight = await fetchFlight(flightId);
    if (flight.gate === gate) return flight;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`The server did not report gate ${gate} within ${FEED_READ_TIMEOUT_MS} ms`);
}

async function changeFeedGate(flight: Flight, gate: string): Promise<void> {
  const url = `${DEV_URLS.feed}/control/flights/${flight.operatingFlightNumber}`;
  const params = { date: getAirportDate(flight.scheduledTime), direction: flight.direction };
  await axios.patch(url, { gate }, { params }).catch((cause: unknown) => {
    throw new Error("The feed simulator did not change the gate. It runs under npm run dev.", {
      cause,
    });
  });
}

async function changeGate(flight: Flight, tag: RecordedTag): Promise<ScriptedAlert> {
  const gate = flight.gate === "F7" ? "A11" : "F7";
  await changeFeedGate(flight, gate);
  const changedFlight = await waitForGate(flight.id, gate);

  const changes = planAlert(getNotifiedState(flight), changedFlight, tag.alertTypes)?.changes ?? [];
  if (changes.length === 0) throw new Error(`The gate is now ${gate}, but gate alerts are off.`);
  const message = formatAlertMessage({ ...tag, flight: changedFlight, changes, now: new Date() });
  const flightState = serializeFlightState(changedFlight);
  return { ...message, flightId: flight.id, eventId: changedFlight.updatedAt, flightState };
}

/**
 * Changes the gate of the most recently tagged departure in the feed simulator, waits until the
 * server has read it, and returns the alert that the server would send.
 */
export async function runGateChange(tags: RecordedTag[]): Promise<ScriptedAlert> {
  for (const tag of [...tags].reverse()) {
    const flight = await fetchFlight(tag.flightId);
    if (flight.direction === "departure" && !isFlightFinished(flight))
      return changeGate(flight, tag);
  }
  throw new Error("First save an upcoming departure and turn its alerts on.");
}
