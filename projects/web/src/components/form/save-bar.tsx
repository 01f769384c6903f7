import { GitMerge } from "lucide-react";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import type { ApiError } from "@/lib/api-result";

import { ErrorNotice } from "./error-notice";

interface SaveBarProps {
  submitLabel: string;
  isDirty: boolean;
  isSaving: boolean;
  hasFieldErrors: boolean;
  saveError: ApiError | null;
  onMerge: () => void;
  /** One element for each unresolved conflict. Any of them blocks the save. */
  conflictElements: ReactElement[];
}

export function SaveBar(props: SaveBarProps): ReactElement {
  const { submitLabel, isDirty, isSaving, hasFieldErrors, saveError, onMerge, conflictElements } =
    props;
  const hasFieldConflicts = conflictElements.length > 0;
  const isConflict = saveError?.code === "edit_conflict";

  return (
    // The outer element hides the fields that scroll through the gap below the card.
    <div className="sticky bottom-0 z-10 -mb-4 rounded-t-2xl bg-background pb-4">
      <div className="card space-y-3 border-control-border p-3 shadow-[0_4px_24px_rgb(0_0_0/10%)]">
        {isConflict && (
          <Notice
            tone="warning"
            title={saveError.message}
            action={
              <Button icon={GitMerge} isBusy={isSaving} onClick={onMerge}>
                Merge changes
              </Button>
            }
          >
            Merge to load their changes into this form. Where you both changed a field, you choose.
          </Notice>
        )}
        {hasFieldConflicts && (
          <div className="max-h-[40vh] space-y-2 overflow-y-auto">
            <Notice tone="warning" title="You both changed the same field.">
              Choose which version to save. To keep both, copy their change into the form, then
              choose Keep mine.
            </Notice>
            {conflictElements}
          </div>
        )}
        {saveError && !isConflict && <ErrorNotice error={saveError} />}
        <div className="flex items-center justify-between gap-3">
          <p role="status" className="flex flex-wrap gap-2 pl-2 text-sm text-secondary">
            {isDirty ? (
              <Chip tone="warning">Unsaved changes</Chip>
            ) : (
              !hasFieldErrors && "No unsaved changes"
            )}
            {hasFieldErrors && <Chip tone="danger">Check the marked fields</Chip>}
          </p>
          <Button
            type="submit"
            variant="primary"
            disabled={hasFieldConflicts}
            isBusy={isSaving}
            className="min-w-28"
          >
            {submitLabel}
          </Button>
        </div>
      </div>
    </div>
  );
}
