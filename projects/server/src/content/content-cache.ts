import type { ServerContext } from "../context";
import type { DatasetCache } from "../db/dataset-watcher";
import { createSnapshot, type Snapshot } from "../http/snapshot";
import type { LocationImage } from "../media/location-image";
import {
  articleStore,
  attributionStore,
  CITY_GUIDE_ATTRIBUTION_ID,
  cityGuideSectionStore,
  photoStore,
  placeStore,
} from "./content-stores";
import { buildPublicContent } from "./public-content";
import { listContents } from "./record-store";

export type ContentCache = DatasetCache<{
  places: Snapshot;
  articles: Snapshot;
  cityGuide: Snapshot;
  locationImages: Map<string, LocationImage>;
}>;

export function watchContent({ config, datasetWatcher }: ServerContext): Promise<ContentCache> {
  return datasetWatcher.watchDataset("content", async (transaction, { updatedAt }) => {
    const attribution = await attributionStore.findRecord(transaction, CITY_GUIDE_ATTRIBUTION_ID);
    const storedContent = {
      places: await listContents(transaction, placeStore),
      articles: await listContents(transaction, articleStore),
      cityGuideSections: await listContents(transaction, cityGuideSectionStore),
      cityGuideAttribution: attribution?.content.text ?? { en: "", tr: "" },
      photos: await listContents(transaction, photoStore),
    };
    const content = buildPublicContent(storedContent, config.PUBLIC_URL, updatedAt);
    return {
      places: await createSnapshot(content.placeList),
      articles: await createSnapshot(content.articleList),
      cityGuide: await createSnapshot(content.cityGuide),
      locationImages: content.locationImages,
    };
  });
}
