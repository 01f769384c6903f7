import { FEED_CHECKED_AT_HEADER } from "@leylek/shared";
import cors from "cors";
import { secondsInDay } from "date-fns/constants";

/** The public API uses no cookies, so a page on any origin may call it. */
export const allowAnyOrigin = cors({
  exposedHeaders: ["etag", FEED_CHECKED_AT_HEADER],
  maxAge: secondsInDay,
});
