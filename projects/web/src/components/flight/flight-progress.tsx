import type { DisplayStatus, Language } from "@leylek/shared";
import { clsx } from "clsx";
import type { ReactElement } from "react";

import { MESSAGES } from "@/components/public/messages";

/** Indexes into the `departureSteps` message. */
const STEP_INDEXES: Partial<Record<DisplayStatus, number>> = {
  check_in_open: 0,
  go_to_gate: 1,
  boarding: 2,
  last_call: 2,
  departed: 3,
};

interface FlightProgressProps {
  status: DisplayStatus;
  language: Language;
}

/** Renders nothing for a status that names no step of a departure. */
export function FlightProgress({ status, language }: FlightProgressProps): ReactElement | null {
  const currentIndex = STEP_INDEXES[status];
  if (currentIndex === undefined) return null;

  return (
    <ol className="flex gap-1 pt-1 text-[0.6875rem] font-medium text-secondary">
      {MESSAGES[language].departureSteps.map((step, index) => (
        <li
          key={step}
          aria-current={index === currentIndex ? "step" : undefined}
          className="flex-1 aria-[current]:font-extrabold aria-[current]:text-primary"
        >
          <div
            className={clsx(
              "mb-1.5 h-1 rounded-full",
              index <= currentIndex ? "brand-gradient" : "bg-border",
            )}
          />
          {step}
        </li>
      ))}
    </ol>
  );
}
