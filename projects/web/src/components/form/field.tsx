import type { Language } from "@leylek/shared";
import { CircleAlert } from "lucide-react";
import { type ReactElement, type ReactNode, useId } from "react";

export interface ControlAttributes {
  id: string;
  lang: Language;
  "aria-invalid": boolean;
  "aria-describedby": string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <p role="alert" className="flex gap-1.5 text-detail font-medium text-danger">
      <CircleAlert size={14} className="mt-0.5" />
      {message}
    </p>
  );
}

interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  /** The language of the typed text. */
  language?: Language;
  error: string | undefined;
  children: (attributes: ControlAttributes) => ReactNode;
}

/** Ties a label, a hint and an error to the control that `children` renders. */
export function Field({
  label,
  isLabelHidden,
  hint,
  language = "en",
  error,
  children,
}: FieldProps): ReactElement {
  const id = useId();
  const descriptionId = useId();
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className={isLabelHidden ? "sr-only" : "text-detail font-bold"}>
        {label}
      </label>
      {children({
        id,
        lang: language,
        "aria-invalid": error !== undefined,
        "aria-describedby": descriptionId,
      })}
      <div id={descriptionId} className="text-detail text-secondary empty:hidden">
        {error ? <FieldError message={error} /> : hint}
      </div>
    </div>
  );
}
