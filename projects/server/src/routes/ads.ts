import { Router } from "express";

import type { AdCache } from "../ads/ad-cache";
import type { Clock } from "../context";
import { sendSnapshot } from "../http/snapshot";

export function createAdsRouter(adCache: AdCache, clock: Clock): Router {
  return Router().get("/", async (request, response) => {
    sendSnapshot(request, response, await adCache.getValue().getSnapshot(clock.getNow()));
  });
}
