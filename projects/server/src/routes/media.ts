import { Router } from "express";
import * as z from "zod";

import type { Database } from "../db/database";
import { HttpError } from "../http/http-error";
import { parseInput } from "../http/parse-input";
import { findMedia } from "../media/media-store";

const mediaRequestSchema = z.object({
  fileName: z.string().regex(/^[\w.-]+$/),
  width: z.coerce.number().int().min(1).max(10_000).optional(),
});

export function createMediaRouter(database: Database): Router {
  return Router().get("/:fileName", async (request, response) => {
    const { fileName, width } = parseInput(mediaRequestSchema, {
      ...request.query,
      ...request.params,
    });
    const file = await findMedia(database, fileName, width);
    if (!file) throw new HttpError(404, "media_not_found", `No media at ${request.originalUrl}`);
    response.setHeader("Cache-Control", "public, max-age=31536000, immutable");
    response.type(file.contentType).send(file.content);
  });
}
