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

/** Returns TK2000, TK2001 and so on, all scheduled for 20:00. */
export function buildEveningFlights(flightCount) {
  return Array.from({ length: flightCount }, (_item, index) =>
    buildFlight({
      id: `evening-${index}`,
      operatingFlightNumber: `TK${2000 + index}`,
      scheduledTime: "2027-01-09T20:00:00+03:00",
    }),
  );
}
