import { adInputSchema, adUpdateSchema } from "@leylek/shared/staff";
import { Router } from "express";
import * as z from "zod";

import { getStaffContext } from "../../auth/staff-access";
import type { ServerContext } from "../../context";
import { parseInput } from "../../http/parse-input";
import { createAd, deleteAd, listAds, readAd, saveAd } from "../../staff/ads";
import { parseStaffInput } from "../../staff/staff-input";
import { getNewRecordId } from "./idempotency-key";

const deleteQuerySchema = z.object({ version: z.coerce.number().int() });

export function createStaffAdsRouter(context: ServerContext): Router {
  return Router()
    .get("/ads", async (_request, response) => {
      response.json(await listAds(context));
    })
    .post("/ads", async (request, response) => {
      const input = parseStaffInput(adInputSchema, request.body);
      const id = getNewRecordId(request);
      const isCreated = await createAd(getStaffContext(context, response), id, input);
      response.status(isCreated ? 201 : 200).json(await readAd(context, id));
    })
    .get("/ads/:id", async (request, response) => {
      response.json(await readAd(context, request.params.id));
    })
    .put("/ads/:id", async ({ body, params }, response) => {
      const update = parseStaffInput(adUpdateSchema, body);
      response.json(await saveAd(getStaffContext(context, response), params.id, update));
    })
    .delete("/ads/:id", async ({ query, params }, response) => {
      const { version } = parseInput(deleteQuerySchema, query);
      await deleteAd(getStaffContext(context, response), params.id, version);
      response.status(204).end();
    });
}
