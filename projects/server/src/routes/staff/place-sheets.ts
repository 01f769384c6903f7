import { getAirportDate } from "@leylek/shared";
import { MAX_IMPORT_BYTES, sheetFormatSchema } from "@leylek/shared/staff";
import { Router } from "express";
import * as z from "zod";

import { getStaffContext } from "../../auth/staff-access";
import type { ServerContext } from "../../context";
import { parseInput } from "../../http/parse-input";
import { exportPlaces } from "../../place-import/place-export";
import { applyImport, previewImport } from "../../place-import/place-import";
import { getFile, parseFileBody } from "./file-body";

const exportParametersSchema = z.object({ format: sheetFormatSchema });
const applyQuerySchema = z.object({ previewToken: z.string() });

export function createPlaceSheetsRouter(context: ServerContext): Router {
  const { clock, database } = context;
  const parseSheetBody = parseFileBody(MAX_IMPORT_BYTES);
  return Router()
    .get("/place-export/:format", async (request, response) => {
      const { format } = parseInput(exportParametersSchema, request.params);
      const file = await exportPlaces(database, format);
      response.attachment(`leylek-places-${getAirportDate(clock.getNow())}.${format}`).send(file);
    })
    .post("/place-import/preview", parseSheetBody, async (request, response) => {
      response.json(await previewImport(database, getFile(request)));
    })
    .post("/place-import/apply", parseSheetBody, async (request, response) => {
      const { previewToken } = parseInput(applyQuerySchema, request.query);
      const file = getFile(request);
      response.json(await applyImport(getStaffContext(context, response), file, previewToken));
    });
}
