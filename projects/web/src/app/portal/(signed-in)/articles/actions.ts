"use server";

import { type ArticleInput, type StaffArticle, staffArticleSchema } from "@leylek/shared/staff";

import type { ApiResult } from "@/lib/api-result";
import { saveStaffRecord } from "@/lib/staff-api";

export async function saveArticle(
  id: string | null,
  input: ArticleInput,
): Promise<ApiResult<StaffArticle>> {
  return saveStaffRecord({ collection: "articles", id, body: input }, staffArticleSchema);
}
