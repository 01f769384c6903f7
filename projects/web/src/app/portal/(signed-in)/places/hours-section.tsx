import { type DailyHours, WEEKDAY_LABELS } from "@leylek/shared";
import type { PlaceInput } from "@leylek/shared/staff";
import { Clock, CopyCheck } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useController, useFormState } from "react-hook-form";

import { SectionCard } from "@/components/portal/section-card";
import { Button } from "@/components/ui/button";

import { DailyHoursRow, DEFAULT_DAILY_HOURS } from "./daily-hours-row";

const MODE_LABELS = { open24: "24 hours", weekly: "By day", unknown: "Not listed" };
const MODES = ["open24", "weekly", "unknown"] as const;

type HoursMode = (typeof MODES)[number];
type WeeklyHours = (DailyHours | null)[];

function repeatDaily(hours: DailyHours | null): WeeklyHours {
  return WEEKDAY_LABELS.map(() => hours);
}

function getHoursMode(open24: boolean, hours: WeeklyHours | null): HoursMode {
  if (open24) return "open24";
  return hours ? "weekly" : "unknown";
}

export function HoursSection(): ReactElement {
  const { value: open24, onChange: setOpen24 } = useController<PlaceInput, "open24">({
    name: "open24",
  }).field;
  const { value: hours, onChange: setHours } = useController<PlaceInput, "hours">({
    name: "hours",
  }).field;
  const { errors } = useFormState<PlaceInput>();
  // Switching to another mode and back restores the typed times.
  const [previousHours, setPreviousHours] = useState(repeatDaily(DEFAULT_DAILY_HOURS));

  function selectMode(mode: HoursMode): void {
    if (hours) setPreviousHours(hours);
    setOpen24(mode === "open24");
    setHours(mode === "weekly" ? (hours ?? previousHours) : null);
  }

  return (
    <SectionCard title="Opening hours" description="In Istanbul time.">
      <div
        role="radiogroup"
        aria-label="Opening hours"
        className="flex rounded-xl bg-surface-variant p-1"
      >
        {MODES.map((mode) => (
          <label
            key={mode}
            className="relative grid min-h-9 flex-1 place-items-center rounded-[0.5625rem] text-sm font-bold text-secondary has-checked:bg-surface has-checked:text-accent has-checked:shadow-sm has-focus-visible:outline-2"
          >
            <input
              type="radio"
              name="hoursMode"
              checked={mode === getHoursMode(open24, hours)}
              onChange={() => selectMode(mode)}
              className="absolute size-full cursor-pointer opacity-0"
            />
            {MODE_LABELS[mode]}
          </label>
        ))}
      </div>
      {hours && !open24 ? (
        <div className="flex flex-col gap-2">
          {WEEKDAY_LABELS.map(({ long, short }, index) => (
            <DailyHoursRow
              key={long.en}
              dayName={long.en}
              shortDayName={short.en}
              hours={hours[index] ?? null}
              errors={errors.hours?.[index]}
              onChange={(dailyHours) => setHours(hours.with(index, dailyHours))}
            />
          ))}
          <p className="py-1 text-detail text-secondary">
            Hours such as 18:00 to 03:00 run overnight.
          </p>
          <Button icon={CopyCheck} onClick={() => setHours(repeatDaily(hours[0] ?? null))}>
            Copy Monday to every day
          </Button>
        </div>
      ) : (
        <p className="flex flex-1 flex-col items-center justify-center gap-3 rounded-xl bg-surface-variant/60 p-6 text-center text-sm text-secondary">
          <Clock size={28} />
          The app shows “{open24 ? "Open 24 hours" : "Hours not listed"}”.
        </p>
      )}
    </SectionCard>
  );
}
