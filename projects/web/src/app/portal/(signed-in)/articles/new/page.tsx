import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";

import { ArticleForm } from "../article-form";

export const metadata: Metadata = { title: "New article" };

export default function NewArticlePage(): ReactElement {
  return (
    <>
      <PageHeader
        title="New article"
        description="It needs a section, a title and a text."
        parent={{ label: "Articles", href: "/portal/articles" }}
      />
      <ArticleForm />
    </>
  );
}
