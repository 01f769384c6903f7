import cors from "cors";
import express, { Router } from "express";

import { type FeedFailure, feedFailureSchema } from "./feed-failure";
import { wireRowSchema } from "./feed-row";
import { flightSelectorSchema, type RowStore } from "./row-store";

const rowChangesSchema = wireRowSchema.partial();

export function createControlRouter(
  rowStore: RowStore,
  setFailure: (failure: FeedFailure | null) => void,
): Router {
  const router = Router().use(cors(), express.json());

  router.patch("/flights/:flightNumber", (request, response) => {
    const changes = rowChangesSchema.parse(request.body);
    const selector = flightSelectorSchema.parse(request.query);
    response.json(rowStore.updateFlight(request.params.flightNumber, changes, selector));
  });

  router.put("/failure", (request, response) => {
    setFailure(feedFailureSchema.parse(request.body));
    response.status(204).end();
  });

  router.delete("/failure", (_request, response) => {
    setFailure(null);
    response.status(204).end();
  });

  router.post("/reset", (_request, response) => {
    rowStore.resetFlights();
    setFailure(null);
    response.status(204).end();
  });

  return router;
}
