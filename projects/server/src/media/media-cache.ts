import { LRUCache } from "lru-cache";

import type { ContentCache } from "../content/content-cache";
import type { ServerContext } from "../context";
import { renderLocationImage } from "./location-image";
import { isMediaServed, MEDIA_CACHE_TTL_MS } from "./media-expiry";
import { findMedia, type MediaFile } from "./media-store";

const MAX_CACHE_BYTES = 20_000_000;
const RELOAD_TIMEOUT_MS = 1000;

type MediaLoader = () => Promise<MediaFile | undefined>;

interface MediaCache {
  findFile: (fileName: string, width?: number) => Promise<MediaFile | undefined>;
}

/** Concurrent requests for a file share one load. */
export function createMediaCache(
  { clock, database }: ServerContext,
  contentCache: ContentCache,
): MediaCache {
  const files = new LRUCache<string, MediaFile, MediaLoader>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (file) => file.content.length,
    fetchMethod: (_key, _staleFile, { context: loadFile }) => loadFile(),
    // A load that is evicted while in progress still answers its requests.
    ignoreFetchAbort: true,
    // A cached file is still served while the database is unreachable or stalled.
    allowStaleOnFetchRejection: true,
    staleFetchTimeout: RELOAD_TIMEOUT_MS,
    ttl: MEDIA_CACHE_TTL_MS,
    perf: { now: () => clock.getNow().getTime() },
  });

  async function findServedMedia(fileName: string, width?: number): Promise<MediaFile | undefined> {
    const file = await findMedia(database, fileName, width);
    return file && isMediaServed(file.expiresAt, clock.getNow()) ? file : undefined;
  }

  return {
    async findFile(fileName, width) {
      const locationImage = contentCache.getValue().locationImages.get(fileName);
      if (locationImage) {
        // It is listed only while a place uses it, so its entry needs no TTL.
        return files.fetch(fileName, { context: () => renderLocationImage(locationImage), ttl: 0 });
      }
      const key = `${fileName}:${width ?? "widest"}`;
      const file = await files.fetch(key, { context: () => findServedMedia(fileName, width) });
      // The cache keeps a stale entry when its reload finds nothing.
      if (!file) files.delete(key);
      return file;
    },
  };
}
