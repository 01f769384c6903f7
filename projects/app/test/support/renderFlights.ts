import { findFlightRow, pressTab } from "./actions";
import { waitForIdleNetwork } from "./network";
import { renderApp } from "./renderApp";

/** Renders the app with `flights` on the server and opens the Flights tab. */
export async function renderFlights(flights, { data, ...options } = {}) {
  const app = await renderApp({ data: { flights, ...data }, ...options });
  await pressTab(/^(Flights|Uçuşlar)$/);
  return app;
}

/** Also waits until `flights`, which include TK0001, have loaded, and clears the request log. */
export async function renderLoadedFlights(flights) {
  const app = await renderFlights(flights);
  await findFlightRow("TK0001");
  await waitForIdleNetwork();
  app.server.requests.length = 0;
  return app;
}
