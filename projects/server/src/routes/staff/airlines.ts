import { airlineUpdateSchema } from "@leylek/shared/staff";
import { Router } from "express";

import { getStaffContext } from "../../auth/staff-access";
import type { ServerContext } from "../../context";
import { listAirlines, readAirline, saveAirline } from "../../staff/airlines";
import { parseStaffInput } from "../../staff/staff-input";

export function createStaffAirlinesRouter(context: ServerContext): Router {
  return Router()
    .get("/airlines", async (_request, response) => {
      response.json(await listAirlines(context));
    })
    .get("/airlines/:code", async (request, response) => {
      response.json(await readAirline(context, request.params.code));
    })
    .put("/airlines/:code", async ({ body, params }, response) => {
      const update = parseStaffInput(airlineUpdateSchema, body);
      response.json(await saveAirline(getStaffContext(context, response), params.code, update));
    });
}
