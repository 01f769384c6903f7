"use client";

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from "@leylek/shared/staff";
import { type ReactElement, type ReactNode, useState } from "react";

import { FileUpload } from "@/components/form/file-upload";
import { SectionCard } from "@/components/portal/section-card";
import type { ApiResult } from "@/lib/api-result";
import { formatNumber } from "@/lib/format";

import { previewPlaceImport } from "../actions";
import { ImportPreview, type PreviewedSheet } from "./import-preview";

async function previewSheet(chosenFile: File): Promise<ApiResult<PreviewedSheet>> {
  // Applying sends the same bytes again, and a browser cannot reread a file that changed on disk.
  const file = new File([await chosenFile.arrayBuffer()], chosenFile.name);
  const result = await previewPlaceImport(file);
  return result.error ? result : { data: { file, preview: result.data }, error: null };
}

interface PlaceImportProps {
  exportCard: ReactNode;
  columnGuide: ReactNode;
}

export function PlaceImport({ exportCard, columnGuide }: PlaceImportProps): ReactElement {
  const [sheet, setSheet] = useState<PreviewedSheet | null>(null);
  if (sheet) return <ImportPreview {...sheet} onDiscard={() => setSheet(null)} />;

  return (
    <>
      <div className="grid gap-4 lg:grid-cols-[1fr_26rem]">
        <SectionCard
          title="Import"
          description="You see a preview before anything changes. Places and columns that the sheet leaves out stay as they are."
        >
          <FileUpload
            label="Choose a sheet"
            hint={`XLSX or UTF-8 CSV with at most ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows`}
            accept=".xlsx,.csv"
            maxBytes={MAX_IMPORT_BYTES}
            uploadAction={previewSheet}
            onUploaded={setSheet}
          />
        </SectionCard>
        {exportCard}
      </div>
      {columnGuide}
    </>
  );
}
