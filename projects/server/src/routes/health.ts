import { toAirportIsoTime } from "@leylek/shared";
import { Router } from "express";

import type { Clock } from "../context";

/** Independent of the database and the feed: a process serves its caches without either. */
export function createHealthRouter(clock: Clock): Router {
  return Router().get("/", (_request, response) => {
    response.json({ status: "ok", updatedAt: toAirportIsoTime(clock.getNow()) });
  });
}
