import { articleInputSchema, articleUpdateSchema } from "@leylek/shared/staff";
import { Router } from "express";

import { getStaffContext } from "../../auth/staff-access";
import type { ServerContext } from "../../context";
import { createArticle, listArticles, readArticle, saveArticle } from "../../staff/articles";
import { parseStaffInput } from "../../staff/staff-input";

export function createStaffArticlesRouter(context: ServerContext): Router {
  return Router()
    .get("/articles", async (_request, response) => {
      response.json(await listArticles(context));
    })
    .post("/articles", async (request, response) => {
      const input = parseStaffInput(articleInputSchema, request.body);
      response.status(201).json(await createArticle(getStaffContext(context, response), input));
    })
    .get("/articles/:id", async (request, response) => {
      response.json(await readArticle(context, request.params.id));
    })
    .put("/articles/:id", async ({ body, params }, response) => {
      const update = parseStaffInput(articleUpdateSchema, body);
      response.json(await saveArticle(getStaffContext(context, response), params.id, update));
    });
}
