import { type AdList, getAdState, toAirportIsoTime } from "@leylek/shared";

import { getMediaUrl } from "../media/media-store";
import type { StoredAd } from "./ad-store";

/** Lists the ads that run at `time`. */
export function buildAdList(ads: StoredAd[], publicUrl: string, time: Date): AdList {
  return {
    ads: ads
      .filter((ad) => getAdState(ad, time) === "running")
      .map(({ creativeFileName, ...ad }) => ({
        ...ad,
        imageUrl: getMediaUrl(publicUrl, creativeFileName),
        startsAt: toAirportIsoTime(ad.startsAt),
        endsAt: toAirportIsoTime(ad.endsAt),
      })),
    updatedAt: toAirportIsoTime(time),
  };
}
