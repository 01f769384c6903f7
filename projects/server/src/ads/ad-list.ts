import { type AdList, toAirportIsoTime } from "@leylek/shared";

import { getMediaUrl } from "../media/media-store";
import type { StoredAd } from "./ad-store";

/** Lists the ads that run at `time`: from `startsAt` up to, but not including, `endsAt`. */
export function buildAdList(ads: StoredAd[], publicUrl: string, time: Date): AdList {
  return {
    ads: ads
      .filter((ad) => new Date(ad.startsAt) <= time && time < new Date(ad.endsAt))
      .map(({ creativeFileName, ...ad }) => ({
        ...ad,
        imageUrl: getMediaUrl(publicUrl, creativeFileName),
        startsAt: toAirportIsoTime(ad.startsAt),
        endsAt: toAirportIsoTime(ad.endsAt),
      })),
    updatedAt: toAirportIsoTime(time),
  };
}
