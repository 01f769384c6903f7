import type { DailyHours } from "@leylek/shared";
import type { ReactElement } from "react";
import type { FieldError } from "react-hook-form";

import { Checkbox } from "@/components/form/choice-fields";
import { Field } from "@/components/form/field";

export const DEFAULT_DAILY_HOURS = { open: "06:00", close: "22:00" };

const TIME_KEYS = ["open", "close"] as const;

interface DailyHoursRowProps {
  dayName: string;
  shortDayName: string;
  /** Null on a closed day. */
  hours: DailyHours | null;
  errors: Partial<Record<keyof DailyHours, FieldError>> | undefined;
  onChange: (hours: DailyHours | null) => void;
}

export function DailyHoursRow(props: DailyHoursRowProps): ReactElement {
  const { dayName, shortDayName, hours, errors, onChange } = props;
  return (
    <div className="grid grid-cols-[4.25rem_1fr_1fr] items-start gap-2">
      <div className="py-3">
        <Checkbox
          label={shortDayName}
          aria-label={`Open on ${dayName}`}
          checked={hours !== null}
          onChange={({ target }) => onChange(target.checked ? DEFAULT_DAILY_HOURS : null)}
        />
      </div>
      {hours ? (
        TIME_KEYS.map((key) => (
          <Field
            key={key}
            label={`${dayName} ${key}s`}
            isLabelHidden
            error={errors?.[key]?.message}
          >
            {(attributes) => (
              <input
                {...attributes}
                type="time"
                value={hours[key]}
                onChange={({ target }) => onChange({ ...hours, [key]: target.value })}
                className="control max-sm:[&::-webkit-calendar-picker-indicator]:hidden"
              />
            )}
          </Field>
        ))
      ) : (
        <p className="col-span-2 rounded-xl bg-surface-variant p-3 text-sm text-secondary">
          Closed
        </p>
      )}
    </div>
  );
}
