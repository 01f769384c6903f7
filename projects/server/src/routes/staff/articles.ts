import { articleInputSchema, articleUpdateSchema } from "@leylek/shared/staff";
import { Router } from "express";

import { getStaffContext } from "../../auth/staff-access";
import type { ServerContext } from "../../context";
import { createArticle, listArticles, readArticle, saveArticle } from "../../staff/articles";
import { parseStaffInput } from "../../staff/staff-input";
import { getNewRecordId } from "./idempotency-key";

export function createStaffArticlesRouter(context: ServerContext): Router {
  return Router()
    .get("/articles", async (_request, response) => {
      response.json(await listArticles(context));
    })
    .post("/articles", async (request, response) => {
      const input = parseStaffInput(articleInputSchema, request.body);
      const id = getNewRecordId(request);
      const isCreated = await createArticle(getStaffContext(context, response), id, input);
      response.status(isCreated ? 201 : 200).json(await readArticle(context, id));
    })
    .get("/articles/:id", async (request, response) => {
      response.json(await readArticle(context, request.params.id));
    })
    .put("/articles/:id", async ({ body, params }, response) => {
      const update = parseStaffInput(articleUpdateSchema, body);
      response.json(await saveArticle(getStaffContext(context, response), params.id, update));
    });
}
