import { getFlightPath, shiftByMinutes } from "@leylek/shared";
import { expect } from "@playwright/test";

/** The rows of this worker's feed. */
const feedRowsByNumber = new Map();

/** Returns a time in the feed's format. The web project runs on the system's clock. */
export function getFeedTime(minutesFromNow) {
  return `${shiftByMinutes(new Date(), minutesFromNow).slice(0, 16)}:00`;
}

/** Adds `row` to the feed and returns the path of its page, without the language. */
export async function publishFlight(backend, row, sharedNumber = row.flightNumber) {
  async function findFlight() {
    const flights = await backend.listFlights(row.scheduledDatetime.slice(0, 10));
    return flights.find((flight) => flight.operatingFlightNumber === row.flightNumber);
  }

  feedRowsByNumber.set(row.flightNumber, row);
  backend.feed.setRows([...feedRowsByNumber.values()]);
  await expect.poll(findFlight).toBeDefined();
  return getFlightPath((await findFlight()).id, sharedNumber);
}
