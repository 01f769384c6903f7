import { ALL_DAY_HOURS, type DailyHours, isOpenAllDay } from "@leylek/shared";
import { type ReactElement, useState } from "react";
import type { FieldError } from "react-hook-form";

import { Checkbox } from "@/components/form/choice-fields";
import { Field } from "@/components/form/field";
import { formatDailyHours } from "@/lib/format";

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
  // A half-typed time can read 00:00 to 00:00, and must not remove its own input.
  const [hasTypedTime, setHasTypedTime] = useState(false);
  const isAllDay = hours !== null && isOpenAllDay(hours) && !hasTypedTime;

  return (
    <div className="grid grid-cols-[3.75rem_1fr_1fr_auto] items-start gap-2">
      <div className="py-3">
        <Checkbox
          label={shortDayName}
          aria-label={`Open on ${dayName}`}
          checked={hours !== null}
          onChange={({ target }) => onChange(target.checked ? DEFAULT_DAILY_HOURS : null)}
        />
      </div>
      {hours && !isAllDay ? (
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
                onChange={({ target }) => {
                  setHasTypedTime(true);
                  onChange({ ...hours, [key]: target.value });
                }}
                className="control max-sm:px-1.5 [&::-webkit-calendar-picker-indicator]:hidden"
              />
            )}
          </Field>
        ))
      ) : (
        <p className="col-span-2 rounded-xl bg-surface-variant p-3 text-sm text-secondary">
          {formatDailyHours(hours)}
        </p>
      )}
      <div className="py-3">
        <Checkbox
          label="24h"
          aria-label={`24h on ${dayName}`}
          checked={isAllDay}
          onChange={({ target }) => {
            setHasTypedTime(false);
            onChange(target.checked ? ALL_DAY_HOURS : DEFAULT_DAILY_HOURS);
          }}
        />
      </div>
    </div>
  );
}
