import { screen } from "@testing-library/react-native";

import { waitForIdleNetwork } from "./network";
import { renderPath } from "./renderApp";

/** Renders the app from a link to `flight`. `data.flights` are the other flights on the server. */
export async function renderFlightDetail(flight, { data, ...options } = {}) {
  const flights = [flight, ...(data?.flights ?? [])];
  const app = await renderPath(`flights/${flight.id}`, { data: { ...data, flights }, ...options });
  await screen.findByRole("heading", { name: new RegExp(`^${flight.operatingFlightNumber} `) });
  await waitForIdleNetwork();
  return app;
}
