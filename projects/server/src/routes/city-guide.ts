import { Router } from "express";

import type { ContentCache } from "../content/content-cache";
import { sendSnapshot } from "../http/snapshot";

export function createCityGuideRouter(contentCache: ContentCache): Router {
  return Router().get("/", (request, response) => {
    sendSnapshot(request, response, contentCache.getValue().cityGuide);
  });
}
