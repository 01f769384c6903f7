import { isoTimeSchema, toAirportIsoTime } from "@leylek/shared";
import { Router } from "express";
import * as z from "zod";

import type { Clock } from "../context";

export const healthSchema = z.object({ status: z.literal("ok"), updatedAt: isoTimeSchema });
type Health = z.infer<typeof healthSchema>;

/** Independent of the database and the feed: a process serves its caches without either. */
export function createHealthRouter(clock: Clock): Router {
  return Router().get("/", (_request, response) => {
    response.json({ status: "ok", updatedAt: toAirportIsoTime(clock.getNow()) } satisfies Health);
  });
}
