import { ChevronDown } from "lucide-react";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useController } from "react-hook-form";

import { Field } from "./field";
import type { NamedFieldProps } from "./text-fields";

export function Select(props: ComponentProps<"select">): ReactElement {
  return (
    <div className="relative min-w-0">
      <select {...props} className="control appearance-none truncate pr-9" />
      <ChevronDown
        size={18}
        className="pointer-events-none absolute top-3.25 right-3 text-secondary"
      />
    </div>
  );
}

interface SelectFieldProps extends NamedFieldProps {
  /** The `option` and `optgroup` elements. */
  children: ReactNode;
}

export function SelectField({ name, children, ...props }: SelectFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      {(attributes) => (
        <Select {...attributes} {...field}>
          <option value="" disabled>
            Choose…
          </option>
          {children}
        </Select>
      )}
    </Field>
  );
}

interface CheckboxProps extends ComponentProps<"input"> {
  label: string;
  hint?: string;
}

export function Checkbox({ label, hint, ...props }: CheckboxProps): ReactElement {
  return (
    <label className="flex cursor-pointer gap-2.5 text-sm">
      <input {...props} type="checkbox" className="mt-px size-4.5 shrink-0 accent-brand-start" />
      <span>
        <span className="font-bold">{label}</span>
        {hint && <span className="block text-detail text-secondary">{hint}</span>}
      </span>
    </label>
  );
}

export function CheckboxField({ name, label, hint }: NamedFieldProps): ReactElement {
  const { value, ...field } = useController<Record<string, boolean>>({ name }).field;
  return <Checkbox {...field} checked={value} label={label} hint={hint} />;
}
