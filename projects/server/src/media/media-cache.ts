import { LRUCache } from "lru-cache";

import type { ContentCache } from "../content/content-cache";
import type { Database } from "../db/database";
import { renderLocationImage } from "./location-image";
import { findMedia, type MediaFile } from "./media-store";

const MAX_CACHE_BYTES = 20_000_000;

type MediaLoader = () => Promise<MediaFile | undefined>;

interface MediaCache {
  findFile: (fileName: string, width?: number) => Promise<MediaFile | undefined>;
}

/** Media is immutable, so an entry never expires. Concurrent requests for a file share one load. */
export function createMediaCache(database: Database, contentCache: ContentCache): MediaCache {
  const files = new LRUCache<string, MediaFile, MediaLoader>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (file) => file.content.length,
    fetchMethod: (_key, _staleFile, { context: loadFile }) => loadFile(),
    // A load that is evicted while in progress still answers its requests.
    ignoreFetchAbort: true,
  });

  return {
    findFile(fileName, width) {
      const locationImage = contentCache.getValue().locationImages.get(fileName);
      if (locationImage) {
        return files.fetch(fileName, { context: () => renderLocationImage(locationImage) });
      }
      return files.fetch(`${fileName}:${width ?? "widest"}`, {
        context: () => findMedia(database, fileName, width),
      });
    },
  };
}
