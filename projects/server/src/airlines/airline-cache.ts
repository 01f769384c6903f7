import { type AirlineList, toAirportIsoTime } from "@leylek/shared";

import type { ServerContext } from "../context";
import type { DatasetCache } from "../db/dataset-watcher";
import { createSnapshot, type Snapshot } from "../http/snapshot";
import { getMediaUrl } from "../media/media-store";
import { readAirlines } from "./airline-store";

export type AirlineCache = DatasetCache<Snapshot>;

export function watchAirlines({ config, datasetWatcher }: ServerContext): Promise<AirlineCache> {
  return datasetWatcher.watchDataset("airlines", async (transaction, { updatedAt }) => {
    const rows = await readAirlines(transaction);
    const airlines = rows.map(({ iataCode, icaoCode, name, logoFileName }) => ({
      iataCode,
      icaoCode,
      name,
      logoUrl: getMediaUrl(config.PUBLIC_URL, logoFileName),
    }));
    return createSnapshot({
      airlines,
      updatedAt: toAirportIsoTime(updatedAt),
    } satisfies AirlineList);
  });
}
