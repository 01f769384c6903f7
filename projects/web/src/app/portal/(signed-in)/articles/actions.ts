"use server";

import { type ArticleUpdate, type StaffArticle, staffArticleSchema } from "@leylek/shared/staff";

import type { SaveResult, SaveTarget } from "@/lib/save-target";
import { saveStaffRecord } from "@/lib/staff-api";

export async function saveArticle(
  target: SaveTarget,
  input: ArticleUpdate,
): Promise<SaveResult<StaffArticle>> {
  return saveStaffRecord({ collection: "articles", target, body: input }, staffArticleSchema);
}
