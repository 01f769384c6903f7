import { ARTICLE_SECTION_LABELS, INFO_SECTIONS, SERVICE_SECTIONS } from "@leylek/shared";
import { type StaffArticle, staffArticleListSchema } from "@leylek/shared/staff";
import { Plus, SearchX } from "lucide-react";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { type Column, DataTable } from "@/components/portal/data-table";
import { ListToolbar } from "@/components/portal/list-toolbar";
import { createPageColumns } from "@/components/portal/page-columns";
import { PageHeader } from "@/components/portal/page-header";
import { Pagination } from "@/components/portal/pagination";
import { ButtonLink } from "@/components/ui/button";
import { VisibilityChip } from "@/components/ui/chip";
import { StateMessage } from "@/components/ui/state-message";
import { listQuerySchema, paginateRows, type SearchParams } from "@/lib/list-query";
import { isSearchMatch } from "@/lib/search";
import { loadStaffData } from "@/lib/staff-api";

export const metadata: Metadata = { title: "Articles" };

const FILTERS = [
  { value: "", label: "All" },
  { value: "services", label: "Services" },
  { value: "info", label: "Info" },
  { value: "hidden", label: "Hidden" },
];

function isFilterMatch(article: StaffArticle, filter: string): boolean {
  if (filter === "services") return SERVICE_SECTIONS.some((section) => section === article.section);
  if (filter === "info") return INFO_SECTIONS.some((section) => section === article.section);
  if (filter === "hidden") return article.isHidden;
  return true;
}

const PAGE_COLUMNS = createPageColumns("articles");

const COLUMNS: Column<StaffArticle>[] = [
  ...PAGE_COLUMNS.slice(0, 1),
  { header: "Section", renderCell: ({ section }) => ARTICLE_SECTION_LABELS[section].en },
  ...PAGE_COLUMNS.slice(1),
  { header: "In the app", renderCell: ({ isHidden }) => <VisibilityChip isHidden={isHidden} /> },
];

export default async function ArticlesPage({
  searchParams,
}: {
  searchParams: SearchParams;
}): Promise<ReactElement> {
  const query = listQuerySchema.parse(await searchParams);
  const { articles } = await loadStaffData("/staff/articles", staffArticleListSchema);
  const matches = articles
    .filter((article) => isFilterMatch(article, query.filter))
    .filter(({ title, section }) =>
      isSearchMatch(query.search, [title.en, title.tr, ARTICLE_SECTION_LABELS[section].en]),
    );
  const { rows, ...position } = paginateRows(matches, query.page);

  return (
    <>
      <PageHeader title="Articles" description="The Services and Info pages of the app’s Guide.">
        <ButtonLink href="/portal/articles/new" icon={Plus} variant="primary">
          New article
        </ButtonLink>
      </PageHeader>
      <ListToolbar query={query} searchLabel="Search by title or section" filters={FILTERS} />
      <DataTable
        label="Articles"
        columns={COLUMNS}
        rows={rows}
        getRowKey={({ id }) => id}
        footer={<Pagination position={position} query={query} noun="article" />}
        emptyState={
          <StateMessage
            icon={SearchX}
            title="No articles found"
            message="Try another title or filter, or write the article."
          >
            <ButtonLink href="/portal/articles">Show all articles</ButtonLink>
          </StateMessage>
        }
      />
    </>
  );
}
