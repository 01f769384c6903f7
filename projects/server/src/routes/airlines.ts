import { Router } from "express";

import type { AirlineCache } from "../airlines/airline-cache";
import { sendSnapshot } from "../http/snapshot";

export function createAirlinesRouter(airlineCache: AirlineCache): Router {
  return Router().get("/", (request, response) => {
    sendSnapshot(request, response, airlineCache.getValue());
  });
}
