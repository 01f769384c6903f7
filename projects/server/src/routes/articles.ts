import { Router } from "express";

import type { ContentCache } from "../content/content-cache";
import { sendSnapshot } from "../http/snapshot";

export function createArticlesRouter(contentCache: ContentCache): Router {
  return Router().get("/", (request, response) => {
    sendSnapshot(request, response, contentCache.getValue().articles);
  });
}
