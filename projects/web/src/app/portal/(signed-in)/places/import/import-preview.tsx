import type { PlaceImportPreview } from "@leylek/shared/staff";
import { Info } from "lucide-react";
import { useRouter } from "next/navigation";
import { type ReactElement, useState, useTransition } from "react";
import { toast } from "sonner";

import { ErrorNotice } from "@/components/form/error-notice";
import { CountList } from "@/components/portal/count-list";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { type ApiError, callAction } from "@/lib/api-result";
import { formatCount, formatNumber } from "@/lib/format";

import { applyPlaceImport } from "../actions";
import { ImportRows } from "./import-rows";

export interface PreviewedSheet {
  file: File;
  preview: PlaceImportPreview;
}

interface ImportPreviewProps extends PreviewedSheet {
  onDiscard: () => void;
}

// The preview replaces the file input, which had the keyboard focus.
function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

export function ImportPreview({ file, preview, onDiscard }: ImportPreviewProps): ReactElement {
  const router = useRouter();
  const [error, setError] = useState<ApiError | null>(null);
  const [isApplying, startApplying] = useTransition();
  const { addedCount, changedCount, unchangedCount, rejectedCount, ignoredColumns } = preview;

  async function applyImport(): Promise<void> {
    const result = await callAction(() => applyPlaceImport(file, preview.previewToken));
    setError(result.error);
    if (result.error) return;
    toast.success(
      `Imported: ${formatNumber(result.data.addedCount)} added, ${formatNumber(result.data.changedCount)} changed`,
    );
    router.push("/portal/places");
  }

  return (
    <>
      <section aria-label="Preview" className="card flex flex-col gap-4 p-4 sm:p-6">
        <div className="flex flex-wrap items-center gap-2">
          <div className="mr-auto">
            <h2
              ref={focusElement}
              tabIndex={-1}
              className="text-heading wrap-anywhere outline-none"
            >
              Preview of {file.name}
            </h2>
            <p className="mt-1 text-sm text-secondary">Nothing has changed yet.</p>
          </div>
          <Button onClick={onDiscard}>Choose another sheet</Button>
          <Button
            variant="primary"
            disabled={rejectedCount > 0 || addedCount + changedCount === 0}
            isBusy={isApplying}
            onClick={() => startApplying(applyImport)}
          >
            Apply import
          </Button>
        </div>
        <CountList
          counts={[
            { label: "To add", value: addedCount },
            { label: "To change", value: changedCount },
            { label: "Unchanged", value: unchangedCount },
            { label: "Rejected", value: rejectedCount, isProblem: true },
          ]}
        />
        {error && <ErrorNotice error={error} />}
        {rejectedCount > 0 && (
          <Notice tone="danger" title={`${formatCount(rejectedCount, "row")} can’t be imported.`}>
            An import is all or nothing: correct the sheet, then choose it again.
          </Notice>
        )}
        {ignoredColumns.length > 0 && (
          <Notice tone="info" icon={Info} title="Ignored columns:">
            {ignoredColumns.join(", ")}
          </Notice>
        )}
      </section>
      <ImportRows rows={preview.rows} />
    </>
  );
}
