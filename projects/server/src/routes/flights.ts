import { FEED_CHECKED_AT_HEADER, flightListQuerySchema, getAirportDate } from "@leylek/shared";
import { type Request, type Response, Router } from "express";

import type { Clock } from "../context";
import type { FlightCache } from "../flights/flight-cache";
import { createFlightResponses, type FlightResponse } from "../flights/flight-responses";
import { HttpError } from "../http/http-error";
import { parseInput } from "../http/parse-input";
import { sendSnapshot } from "../http/snapshot";

function resolveDay(day: string, clock: Clock): string {
  if (day === "today") return getAirportDate(clock.getNow());
  if (day === "tomorrow") return getAirportDate(clock.getNow(), 1);
  return day;
}

function sendFlightResponse(
  request: Request,
  response: Response,
  { snapshot, feedCheckedAt }: FlightResponse,
): void {
  if (feedCheckedAt !== null) response.setHeader(FEED_CHECKED_AT_HEADER, feedCheckedAt);
  sendSnapshot(request, response, snapshot);
}

export function createFlightsRouter(flightCache: FlightCache, clock: Clock): Router {
  const flightResponses = createFlightResponses(flightCache);
  return Router()
    .get("/", async (request, response) => {
      const query = parseInput(flightListQuerySchema, request.query);
      const day = resolveDay(query.day, clock);
      const list = await flightResponses.getList({ ...query, day }, request.get("if-none-match"));
      sendFlightResponse(request, response, list);
    })
    .get("/:flightId", async (request, response) => {
      const { flightId } = request.params;
      const detail = await flightResponses.findDetail(flightId);
      if (!detail) throw new HttpError(404, "flight_not_found", `No flight has id ${flightId}`);
      sendFlightResponse(request, response, detail);
    });
}
