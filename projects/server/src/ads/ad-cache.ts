import { listContents } from "../content/record-store";
import type { ServerContext } from "../context";
import type { DatasetCache } from "../db/dataset-watcher";
import { createSnapshot, type Snapshot } from "../http/snapshot";
import { buildAdList } from "./ad-list";
import { adStore, type StoredAd } from "./ad-store";

interface AdSchedule {
  getSnapshot: (now: Date) => Promise<Snapshot>;
}

export type AdCache = DatasetCache<AdSchedule>;

/** The list changes at a write and at each start and end, so a snapshot lasts from one to the next. */
function createAdSchedule(ads: StoredAd[], publicUrl: string, writtenAt: Date): AdSchedule {
  const boundaryTimes = ads.flatMap((ad) => [Date.parse(ad.startsAt), Date.parse(ad.endsAt)]);
  let current: { changeTime: number; snapshot: Promise<Snapshot> } | undefined;

  return {
    getSnapshot(now) {
      const elapsedTimes = boundaryTimes.filter((time) => time <= now.getTime());
      const changeTime = Math.max(writtenAt.getTime(), ...elapsedTimes);
      if (current?.changeTime !== changeTime) {
        const adList = buildAdList(ads, publicUrl, new Date(changeTime));
        current = { changeTime, snapshot: createSnapshot(adList) };
      }
      return current.snapshot;
    },
  };
}

export function watchAds({ config, datasetWatcher }: ServerContext): Promise<AdCache> {
  return datasetWatcher.watchDataset("ads", async (transaction, { updatedAt }) =>
    createAdSchedule(await listContents(transaction, adStore), config.PUBLIC_URL, updatedAt),
  );
}
