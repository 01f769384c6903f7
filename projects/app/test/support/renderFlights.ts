import { pressTab } from "./actions";
import { renderApp } from "./renderApp";

/** Renders the app with `flights` on the server and opens the Flights tab. */
export async function renderFlights(flights, { data, ...options } = {}) {
  const app = await renderApp({ data: { flights, ...data }, ...options });
  await pressTab(/^(Flights|Uçuşlar)$/);
  return app;
}
