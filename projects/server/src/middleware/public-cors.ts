import { FEED_CHECKED_AT_HEADER } from "@leylek/shared";
import cors from "cors";
import { secondsInDay } from "date-fns/constants";
import type { RequestHandler } from "express";

const setCorsHeaders = cors({
  exposedHeaders: ["etag", FEED_CHECKED_AT_HEADER],
  maxAge: secondsInDay,
});

/**
 * The public API uses no cookies, so a page on any origin may call it. A phone sends no Origin and
 * gets no CORS headers, because headers are most of the bytes of its refreshes.
 */
export const allowAnyOrigin: RequestHandler = (request, response, next) => {
  response.setHeader("Vary", "Origin");
  if (request.headers.origin === undefined) next();
  else setCorsHeaders(request, response, next);
};
