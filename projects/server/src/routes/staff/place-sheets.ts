import { getAirportDate } from "@leylek/shared";
import { MAX_IMPORT_BYTES, sheetFormatSchema } from "@leylek/shared/staff";
import { Router } from "express";
import * as z from "zod";

import { getStaffContext } from "../../auth/staff-access";
import type { ServerContext } from "../../context";
import { parseInput } from "../../http/parse-input";
import { exportPlaces } from "../../place-import/place-export";
import { applyImport, previewImport } from "../../place-import/place-import";
import { readFileBody } from "./file-body";

const exportParametersSchema = z.object({ format: sheetFormatSchema });
const applyQuerySchema = z.object({ previewToken: z.string() });

export function createPlaceSheetsRouter(context: ServerContext): Router {
  const { clock, database } = context;
  return Router()
    .get("/place-export/:format", async (request, response) => {
      const { format } = parseInput(exportParametersSchema, request.params);
      const file = await exportPlaces(database, format);
      response.attachment(`leylek-places-${getAirportDate(clock.getNow())}.${format}`).send(file);
    })
    .post("/place-import/preview", async (request, response) => {
      const file = await readFileBody(request, response, MAX_IMPORT_BYTES);
      response.json(await previewImport(database, file));
    })
    .post("/place-import/apply", async (request, response) => {
      const { previewToken } = parseInput(applyQuerySchema, request.query);
      const file = await readFileBody(request, response, MAX_IMPORT_BYTES);
      response.json(await applyImport(getStaffContext(context, response), file, previewToken));
    });
}
