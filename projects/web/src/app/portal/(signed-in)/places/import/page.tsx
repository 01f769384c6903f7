import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";
import type { SearchParams } from "@/lib/list-query";

import { ColumnGuide } from "./column-guide";
import { ExportCard } from "./export-card";
import { PlaceImport } from "./place-import";

export const metadata: Metadata = { title: "Import and export" };

export default async function ImportPage({
  searchParams,
}: {
  searchParams: SearchParams;
}): Promise<ReactElement> {
  const hasExportFailed = (await searchParams).export === "failed";
  return (
    <>
      <PageHeader
        title="Import and export"
        description="Add or change many places at once with a spreadsheet."
        parent={{ label: "Places", href: "/portal/places" }}
      />
      <PlaceImport
        exportCard={<ExportCard hasFailed={hasExportFailed} />}
        columnGuide={<ColumnGuide />}
      />
    </>
  );
}
