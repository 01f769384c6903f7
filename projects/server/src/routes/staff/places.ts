import {
  featuredOrderInputSchema,
  placeInputSchema,
  placeUpdateSchema,
} from "@leylek/shared/staff";
import { Router } from "express";

import { getStaffContext } from "../../auth/staff-access";
import type { ServerContext } from "../../context";
import {
  createPlace,
  listPlaces,
  readPlace,
  saveFeaturedOrder,
  savePlace,
} from "../../staff/places";
import { parseStaffInput } from "../../staff/staff-input";
import { getNewRecordId } from "./idempotency-key";

export function createStaffPlacesRouter(context: ServerContext): Router {
  return Router()
    .get("/places", async (_request, response) => {
      response.json(await listPlaces(context));
    })
    .post("/places", async (request, response) => {
      const input = parseStaffInput(placeInputSchema, request.body);
      const id = getNewRecordId(request);
      const isCreated = await createPlace(getStaffContext(context, response), id, input);
      response.status(isCreated ? 201 : 200).json(await readPlace(context, id));
    })
    .get("/places/:id", async (request, response) => {
      response.json(await readPlace(context, request.params.id));
    })
    .put("/places/:id", async ({ body, params }, response) => {
      const update = parseStaffInput(placeUpdateSchema, body);
      response.json(await savePlace(getStaffContext(context, response), params.id, update));
    })
    .put("/featured-places", async (request, response) => {
      const input = parseStaffInput(featuredOrderInputSchema, request.body);
      await saveFeaturedOrder(getStaffContext(context, response), input);
      response.status(204).end();
    });
}
