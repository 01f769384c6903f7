import { json, Router } from "express";
import * as z from "zod";

import { readAuditLogPage } from "../../audit/audit-log";
import { disableCaching, getSession, requireOrigin, requireSession } from "../../auth/staff-access";
import type { StaffAuth } from "../../auth/staff-auth";
import { parseInput } from "../../http/parse-input";
import { rejectUnknownRoute } from "../../middleware/error-handler";
import { sendFieldErrors } from "../../staff/staff-input";
import { readStatus, type StatusDependencies } from "../../staff/status";
import { createStaffAdsRouter } from "./ads";
import { createStaffAirlinesRouter } from "./airlines";
import { createStaffArticlesRouter } from "./articles";
import { createStaffCityGuideRouter } from "./city-guide";
import { createImagesRouter } from "./images";
import { createPlaceSheetsRouter } from "./place-sheets";
import { createStaffPlacesRouter } from "./places";

const auditQuerySchema = z.object({ page: z.coerce.number().int().min(1).default(1) });

export function createStaffRouter(dependencies: StatusDependencies, auth: StaffAuth): Router {
  const router = Router();
  router.use(disableCaching, requireSession(auth), requireOrigin(dependencies.config.WEB_URL));

  // These read files, so they precede the JSON parser.
  router.use(createImagesRouter(dependencies));
  router.use(createPlaceSheetsRouter(dependencies));

  router.use(json({ limit: "1mb" }));
  router.use(createStaffPlacesRouter(dependencies));
  router.use(createStaffArticlesRouter(dependencies));
  router.use(createStaffCityGuideRouter(dependencies));
  router.use(createStaffAdsRouter(dependencies));
  router.use(createStaffAirlinesRouter(dependencies));

  router.get("/session", (_request, response) => {
    response.json(getSession(response));
  });
  router.get("/status", async (_request, response) => {
    response.json(await readStatus(dependencies));
  });
  router.get("/audit-log", async (request, response) => {
    const { page } = parseInput(auditQuerySchema, request.query);
    response.json(await readAuditLogPage(dependencies.database, page));
  });

  return router.use(rejectUnknownRoute, sendFieldErrors);
}
