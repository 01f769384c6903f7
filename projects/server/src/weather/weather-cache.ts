import { toAirportIsoTime, type Weather } from "@leylek/shared";

import type { ServerContext } from "../context";
import type { DatasetCache } from "../db/dataset-watcher";
import { createSnapshot, type Snapshot } from "../http/snapshot";
import { parseObservation } from "./metar";
import { readMetar } from "./weather-store";

/** The value is null when METAR_URL is unset or its last answer held no usable report. */
export type WeatherCache = DatasetCache<{ observedAt: Date; snapshot: Snapshot } | null>;

export function watchWeather({ config, datasetWatcher }: ServerContext): Promise<WeatherCache> {
  return datasetWatcher.watchDataset("weather", async (transaction, { updatedAt }) => {
    if (config.METAR_URL === undefined) return null;
    const observation = parseObservation(await readMetar(transaction), updatedAt);
    if (!observation) return null;
    const weather: Weather = { ...observation, updatedAt: toAirportIsoTime(updatedAt) };
    return { observedAt: new Date(weather.observedAt), snapshot: await createSnapshot(weather) };
  });
}
