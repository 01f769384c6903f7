import type { Language } from "@leylek/shared";
import { type ComponentType, type ReactElement, useState } from "react";
import { useController } from "react-hook-form";

import { parseNumberText } from "@/lib/number-text";

import { Field } from "./field";

const LOCAL_DATE_TIME_LENGTH = "YYYY-MM-DDTHH:mm".length;

export interface NamedFieldProps {
  /** The path of the value in the form, such as `name.en`. */
  name: string;
  label: string;
  hint?: string;
  language?: Language;
}

interface TextFieldProps extends NamedFieldProps {
  type?: "text" | "url";
}

export function TextField({ name, type = "text", ...props }: TextFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      {(attributes) => (
        <input
          {...attributes}
          {...field}
          type={type}
          value={field.value ?? ""}
          autoComplete="off"
          className="control"
        />
      )}
    </Field>
  );
}

export function TextAreaField({ name, ...props }: NamedFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      {(attributes) => (
        <textarea
          {...attributes}
          {...field}
          className="control field-sizing-content min-h-24 grow"
        />
      )}
    </Field>
  );
}

/** A text input, since `type="number"` drops a decimal comma in an English browser. */
export function NumberField({ name, ...props }: NamedFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, number | null>>({ name });
  const [typedText, setTypedText] = useState("");
  // The diagram, a save or a merge can replace the form's value.
  const isTypedValue = Object.is(parseNumberText(typedText), field.value);
  return (
    <Field {...props} error={fieldState.error?.message}>
      {(attributes) => (
        <input
          {...attributes}
          {...field}
          value={isTypedValue ? typedText : (field.value ?? "")}
          onChange={({ target }) => {
            setTypedText(target.value);
            field.onChange(parseNumberText(target.value));
          }}
          autoComplete="off"
          className="control"
        />
      )}
    </Field>
  );
}

/** The value is an Istanbul time, with or without seconds and the offset. */
export function DateTimeField({ name, ...props }: NamedFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      {(attributes) => (
        <input
          {...attributes}
          {...field}
          type="datetime-local"
          max="2999-12-31T23:59"
          value={field.value.slice(0, LOCAL_DATE_TIME_LENGTH)}
          className="control"
        />
      )}
    </Field>
  );
}

interface LocalizedFieldsProps {
  name: string;
  label: string;
  component?: ComponentType<NamedFieldProps>;
}

/** The English and the Turkish field of a LocalizedText, side by side. */
export function LocalizedFields({
  name,
  label,
  component: Component = TextField,
}: LocalizedFieldsProps): ReactElement {
  return (
    <div className="grid gap-4 md:grid-cols-2">
      <Component name={`${name}.en`} label={`${label} (English)`} />
      <Component name={`${name}.tr`} label={`${label} (Turkish)`} language="tr" />
    </div>
  );
}
