import { Router } from "express";
import * as z from "zod";

import type { ContentCache } from "../content/content-cache";
import type { ServerContext } from "../context";
import { hasMatchingEtag } from "../http/conditional-request";
import { HttpError } from "../http/http-error";
import { parseInput } from "../http/parse-input";
import { createMediaCache } from "../media/media-cache";

export const mediaRequestSchema = z.object({
  fileName: z.string().regex(/^[\w.-]+$/),
  width: z.coerce.number().int().min(1).max(10_000).optional(),
});

export function createMediaRouter(context: ServerContext, contentCache: ContentCache): Router {
  const mediaCache = createMediaCache(context, contentCache);

  return Router().get("/:fileName", async (request, response) => {
    const { fileName, width } = parseInput(mediaRequestSchema, {
      ...request.query,
      ...request.params,
    });
    const file = await mediaCache.findFile(fileName, width);
    if (!file) throw new HttpError(404, "media_not_found", `No media at ${request.originalUrl}`);

    // The file name is a hash of the content, so the ETag needs no hashing per request.
    const etag = `"${fileName}-${width ?? "widest"}"`;
    response.setHeader("ETag", etag);
    response.setHeader("Cache-Control", "public, max-age=31536000, immutable");
    if (hasMatchingEtag(request, etag)) {
      response.status(304).end();
      return;
    }
    response.setHeader("Content-Type", file.contentType);
    response.setHeader("Content-Length", file.content.length);
    response.end(file.content);
  });
}
