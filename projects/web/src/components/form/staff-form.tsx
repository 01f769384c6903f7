import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "next/navigation";
import { type ReactElement, type ReactNode, useState, useTransition } from "react";
import { type FieldValues, FormProvider, useForm } from "react-hook-form";
import { toast } from "sonner";
import type * as z from "zod";

import { type ApiError, type ApiResult, callAction } from "@/lib/api-result";
import { mergeEdits } from "@/lib/merge-edits";

import { SaveBar } from "./save-bar";
import { UploadTransitionContext } from "./upload-transition";
import { useLeaveConfirmation } from "./use-leave-confirmation";

interface StaffFormProps<Input, Saved> {
  schema: z.ZodType<Input, FieldValues>;
  /** The record as the page last loaded it. A later value never replaces typed text. */
  storedValues: FieldValues;
  saveAction: (input: Input) => Promise<ApiResult<Saved>>;
  /** Without it, the form stays open after a save. */
  getPathAfterSave?: (saved: Saved) => string;
  submitLabel?: string;
  children: ReactNode;
}

/** The portal's form: it validates with `schema`, saves, and keeps its values when refused. */
export function StaffForm<Input, Saved extends FieldValues>({
  schema,
  storedValues,
  saveAction,
  getPathAfterSave,
  submitLabel = "Save",
  children,
}: StaffFormProps<Input, Saved>): ReactElement {
  const router = useRouter();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: storedValues });
  const { defaultValues = {}, errors, isDirty, isReady } = form.formState;
  const [saveError, setSaveError] = useState<ApiError | null>(null);
  // The transition also spans the page refresh that follows a save or an edit conflict.
  const [isSaving, startSaving] = useTransition();
  const [isUploading, startUpload] = useTransition();
  const hasFieldErrors = Object.keys(errors).length > 0;
  useLeaveConfirmation(isDirty || isUploading);

  /** Loads `record` into the form, and applies the edits made since `baseValues` to it. */
  function rebaseEdits(baseValues: FieldValues, record: FieldValues): void {
    const mergedValues = mergeEdits(baseValues, form.getValues(), record);
    form.reset(record);
    form.reset(mergedValues, { keepDefaultValues: true });
    setSaveError(null);
  }

  async function saveInput(input: Input): Promise<void> {
    const submittedValues = structuredClone(form.getValues());
    const result = await callAction(() => saveAction(input));
    if (result.error) {
      setSaveError(result.error);
      for (const [name, message] of Object.entries(result.error.fieldErrors ?? {})) {
        form.setError(name, { message }, { shouldFocus: true });
      }
      return;
    }
    rebaseEdits(submittedValues, result.data);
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
            {children}
          </UploadTransitionContext>
          <SaveBar
            submitLabel={submitLabel}
            isDirty={isDirty}
            isSaving={isSaving || isUploading}
            hasFieldErrors={hasFieldErrors}
            saveError={saveError}
            onMerge={() => rebaseEdits(defaultValues, storedValues)}
          />
        </fieldset>
      </form>
    </FormProvider>
  );
}
