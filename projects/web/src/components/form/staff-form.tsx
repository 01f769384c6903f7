import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "next/navigation";
import { type ReactElement, type ReactNode, useState, useTransition } from "react";
import { type FieldValues, FormProvider, get, set, useForm } from "react-hook-form";
import { toast } from "sonner";
import type * as z from "zod";

import { type ApiError, callAction } from "@/lib/api-result";
import { getValuePaths, mergeEdits } from "@/lib/merge-edits";
import type { SaveResult } from "@/lib/save-target";

import { type Conflict, type ConflictChoice, FieldConflict } from "./field-conflict";
import { SaveBar } from "./save-bar";
import { UploadTransitionContext } from "./upload-transition";
import { useLeaveConfirmation } from "./use-leave-confirmation";

interface StaffFormProps<Input, Saved> {
  schema: z.ZodType<Input, FieldValues>;
  /** The record as the page last loaded it. A later value never replaces typed text. */
  storedValues: FieldValues;
  saveAction: (input: Input) => Promise<SaveResult<Saved>>;
  /** Without it, the form stays open after a save. */
  getPathAfterSave?: (saved: Saved) => string;
  submitLabel?: string;
  /** Names the items of a list of ids when that list has a conflict. */
  namesById?: Record<string, string>;
  children: ReactNode;
}

/** The portal's form: it validates with `schema`, saves, and keeps its values when refused. */
export function StaffForm<Input, Saved extends FieldValues>({
  schema,
  storedValues,
  saveAction,
  getPathAfterSave,
  submitLabel = "Save",
  namesById,
  children,
}: StaffFormProps<Input, Saved>): ReactElement {
  const router = useRouter();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: storedValues });
  const { defaultValues = {}, errors, isDirty, isReady } = form.formState;
  const [saveError, setSaveError] = useState<ApiError | null>(null);
  const [conflicts, setConflicts] = useState<Conflict[]>([]);
  // The page of a new record cannot load it, so an edit conflict is merged with this instead.
  const [createdRecord, setCreatedRecord] = useState<Saved>();
  // What the first save without a reply sent, and so the base of the edits to `createdRecord`.
  const [unconfirmedValues, setUnconfirmedValues] = useState<FieldValues>();
  // The transition also spans the page refresh that follows a save or an edit conflict.
  const [isSaving, startSaving] = useTransition();
  const [isUploading, startUpload] = useTransition();
  const hasFieldErrors = Object.keys(errors).length > 0;
  useLeaveConfirmation(isDirty || isUploading);

  /** Shows `values` as unsaved edits of `record`. */
  function loadRecord(record: FieldValues, values: FieldValues): void {
    form.reset(record);
    form.reset(values, { keepDefaultValues: true });
    setUnconfirmedValues(undefined);
    setSaveError(null);
  }

  function mergeStoredValues(): void {
    const storedRecord = createdRecord ?? storedValues;
    const baseRecord = (createdRecord && unconfirmedValues) ?? defaultValues;
    const { values, conflictPaths } = mergeEdits(baseRecord, form.getValues(), storedRecord);
    setConflicts(conflictPaths.map((path) => ({ path, baseRecord, storedRecord })));
    loadRecord(storedRecord, values);
  }

  function resolveConflict(conflict: Conflict, choice: ConflictChoice): void {
    if (choice === "stored") {
      const values = structuredClone(form.getValues());
      for (const path of getValuePaths(conflict.path)) {
        set(values, path, get(conflict.storedRecord, path));
      }
      loadRecord(conflict.storedRecord, values);
    }
    setConflicts(conflicts.filter(({ path }) => path !== conflict.path));
  }

  async function saveInput(input: Input): Promise<void> {
    const submittedValues = structuredClone(form.getValues());
    const result: SaveResult<Saved> = await callAction(() => saveAction(input));
    if (result.error) {
      setSaveError(result.error);
      setCreatedRecord(result.createdRecord);
      if (result.error.code === "unreachable") {
        setUnconfirmedValues(unconfirmedValues ?? submittedValues);
      }
      for (const [name, message] of Object.entries(result.error.fieldErrors ?? {})) {
        form.setError(name, { message }, { shouldFocus: true });
      }
      return;
    }
    loadRecord(result.data, mergeEdits(submittedValues, form.getValues(), result.data).values);
    toast.success("Saved");
    if (getPathAfterSave) startSaving(() => router.replace(getPathAfterSave(result.data)));
  }

  return (
    <FormProvider {...form}>
      <form
        noValidate
        // A change can resolve another field's error, as a Turkish name does for the English one.
        onChange={hasFieldErrors ? () => void form.trigger() : undefined}
        onSubmit={(event) => {
          setSaveError(null);
          void form.handleSubmit((input) => startSaving(() => saveInput(input)))(event);
        }}
      >
        {/* Text typed before hydration would not reach the form's state. */}
        <fieldset disabled={!isReady} className="flex min-w-0 flex-col gap-4">
          <UploadTransitionContext value={[isUploading, startUpload]}>
            {/* The redirect after a save would discard text typed during it. */}
            <div
              inert={isSaving && getPathAfterSave !== undefined}
              className="flex flex-col gap-4 transition-opacity inert:opacity-60"
            >
              {children}
            </div>
          </UploadTransitionContext>
          <SaveBar
            submitLabel={submitLabel}
            isDirty={isDirty}
            isSaving={isSaving || isUploading}
            hasFieldErrors={hasFieldErrors}
            saveError={saveError}
            onMerge={mergeStoredValues}
            conflictElements={conflicts.map((conflict) => (
              <FieldConflict
                key={conflict.path}
                conflict={conflict}
                namesById={namesById}
                onResolve={(choice) => resolveConflict(conflict, choice)}
              />
            ))}
          />
        </fieldset>
      </form>
    </FormProvider>
  );
}
