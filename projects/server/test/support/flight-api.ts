import { startListener } from "@leylek/fixtures/listener";
import express from "express";

import { watchAirlines } from "../../src/airlines/airline-cache";
import { createDatasetWatcher } from "../../src/db/dataset-watcher";
import { watchFlights } from "../../src/flights/flight-cache";
import { createLogger } from "../../src/lib/logger";
import { createErrorHandler } from "../../src/middleware/error-handler";
import { createAirlinesRouter } from "../../src/routes/airlines";
import { createFlightsRouter } from "../../src/routes/flights";

/** Serves the flight and airline routes from caches that reload only at `refreshCaches`. */
export async function startFlightApi(database, clock, publicUrl = "https://api.leylek.example") {
  const datasetWatcher = createDatasetWatcher(database);
  const context = { config: { PUBLIC_URL: publicUrl }, datasetWatcher };
  const app = express()
    .use("/flights", createFlightsRouter(await watchFlights(context), clock))
    .use("/airlines", createAirlinesRouter(await watchAirlines(context)))
    .use(createErrorHandler(createLogger("error")));
  const { url, stop } = await startListener(app);

  const sendRequest = (path, headers) => fetch(url + path, { headers });

  /** Requests today's departures unless `query` says otherwise. */
  function requestList(query = {}, headers = {}) {
    const parameters = new URLSearchParams({ direction: "departure", day: "today", ...query });
    return sendRequest(`/flights?${parameters}`, headers);
  }

  const getList = async (query) => (await requestList(query)).json();

  return {
    sendRequest,
    requestList,
    getList,
    getJson: async (path) => (await sendRequest(path)).json(),
    getFlights: async (query) => (await getList(query)).flights,
    getFeedCheckedAt: async (query) => (await requestList(query)).headers.get("x-feed-checked-at"),
    refreshCaches: datasetWatcher.refreshCaches,
    stop,
  };
}
