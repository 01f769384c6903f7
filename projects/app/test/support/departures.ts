import { buildFlight } from "@leylek/fixtures/factories";

/** `scheduledTime` is a day and time in January 2027, such as "09T15:00". */
export function buildDeparture(flightNumber, scheduledTime, overrides = {}) {
  return buildFlight({
    id: `${flightNumber}-${scheduledTime}`,
    operatingFlightNumber: flightNumber,
    scheduledTime: `2027-01-${scheduledTime}:00+03:00`,
    ...overrides,
  });
}
