import {
  buildArrival,
  buildCodeshare,
  buildFlight,
  buildSavedFlight,
} from "@leylek/fixtures/factories";
import { fireEvent, waitFor } from "@testing-library/react-native";

import { findFlightRow, openFlight, pressButton, pressTab, typeSearch } from "./actions";
import { renderApp } from "./renderApp";

export const DEPARTURE = buildFlight({
  status: "on_time",
  gate: "A11",
  codeshares: [buildCodeshare()],
});
export const GATE_CHANGED_DEPARTURE = {
  ...DEPARTURE,
  gate: "F7",
  previousGate: "A11",
  updatedAt: "2027-01-09T13:52:00+03:00",
};
export const ARRIVAL = buildArrival();

/** Renders the app with `flights` on the server and already saved. */
export function renderSavedFlights(flights, { data, ...options } = {}) {
  const savedFlights = flights.map((flight) => buildSavedFlight({ flight }));
  return renderApp({ data: { flights, ...data }, savedFlights, ...options });
}

/** Searches for a flight and saves it, which leaves Flight detail open. */
export async function saveFlight(flightNumber) {
  await pressTab("Flights");
  await typeSearch(flightNumber);
  await openFlight(flightNumber);
  await pressButton("Save");
}

export async function deleteSavedFlight(flightNumber) {
  await fireEvent(await findFlightRow(flightNumber), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
}

/** The order in which the tags were sent is ignored. */
export function expectTaggedFlightIds(server, expectedFlightIds) {
  return waitFor(() => {
    const flightIds = server.listTags().map(({ flightId }) => flightId);
    expect(flightIds.sort()).toEqual([...expectedFlightIds].sort());
  });
}
