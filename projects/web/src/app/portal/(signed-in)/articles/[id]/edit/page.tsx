import { getLocalizedText } from "@leylek/shared";
import { staffArticleSchema } from "@leylek/shared/staff";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";
import { formatDateTime } from "@/lib/format";
import { getRecordPath, loadStaffData } from "@/lib/staff-api";

import { ArticleForm } from "../../article-form";

export const metadata: Metadata = { title: "Edit article" };

export default async function EditArticlePage({
  params,
}: {
  params: Promise<{ id: string }>;
}): Promise<ReactElement> {
  const { id } = await params;
  const article = await loadStaffData(getRecordPath("articles", id), staffArticleSchema);
  return (
    <>
      <PageHeader
        title={getLocalizedText(article.title, "en")}
        description={`Last updated ${formatDateTime(article.updatedAt)}`}
        parent={{ label: "Articles", href: "/portal/articles" }}
      />
      <ArticleForm article={article} />
    </>
  );
}
