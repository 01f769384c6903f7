import { attributionUpdateSchema, cityGuideSectionUpdateSchema } from "@leylek/shared/staff";
import { Router } from "express";

import { getStaffContext } from "../../auth/staff-access";
import type { ServerContext } from "../../context";
import { readCityGuide, saveAttribution, saveCityGuideSection } from "../../staff/city-guide";
import { parseStaffInput } from "../../staff/staff-input";

export function createStaffCityGuideRouter(context: ServerContext): Router {
  return Router()
    .get("/city-guide", async (_request, response) => {
      response.json(await readCityGuide(context));
    })
    .put("/city-guide/sections/:id", async ({ body, params }, response) => {
      const update = parseStaffInput(cityGuideSectionUpdateSchema, body);
      const staffContext = getStaffContext(context, response);
      response.json(await saveCityGuideSection(staffContext, params.id, update));
    })
    .put("/city-guide/attribution", async (request, response) => {
      const update = parseStaffInput(attributionUpdateSchema, request.body);
      response.json(await saveAttribution(getStaffContext(context, response), update));
    });
}
