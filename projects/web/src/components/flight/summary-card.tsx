import {
  type Flight,
  type FlightPhase,
  formatAirportDate,
  formatAirportTime,
  formatDuration,
  formatFlightStatus,
  getDisplayStatus,
  getFlightAssignment,
  getTimeDisplay,
  type Language,
  STATUS_TONES,
} from "@leylek/shared";
import { clsx } from "clsx";
import type { ReactElement } from "react";

import { MESSAGES } from "@/components/public/messages";
import { Chip } from "@/components/ui/chip";

import { FlightProgress } from "./flight-progress";
import { FlightRoute } from "./flight-route";

interface SummaryCardProps {
  flight: Flight;
  phase: FlightPhase;
  now: Date;
  language: Language;
}

export function SummaryCard({ flight, phase, now, language }: SummaryCardProps): ReactElement {
  const messages = MESSAGES[language];
  const { time, isCancelledOrDiverted, isLate, isRetimed, isOnAnotherDate } =
    getTimeDisplay(flight);
  const assignment = getFlightAssignment(flight);
  const status = getDisplayStatus(flight, now);

  return (
    <section className="card space-y-3 p-4">
      <FlightRoute flight={flight} language={language} />
      <dl aria-live="polite" className="grid grid-cols-[1fr_auto] gap-x-2 gap-y-3 border-t pt-3">
        <div>
          <dt className="caption">{messages[flight.direction]}</dt>
          <dd className="mt-1 flex flex-wrap items-baseline gap-x-2">
            <span
              className={clsx(
                "text-display tabular-nums",
                isLate && "text-warning",
                isCancelledOrDiverted && "text-secondary line-through",
              )}
            >
              {formatAirportTime(time)}
            </span>
            <span className="text-detail font-medium text-secondary">{messages.istanbulTime}</span>
          </dd>
          {isOnAnotherDate && (
            <dd className="text-detail font-bold">{formatAirportDate(time, language)}</dd>
          )}
          {isRetimed && (
            <dd className="text-detail font-medium text-secondary">
              {messages.scheduled} <s>{formatAirportTime(flight.scheduledTime)}</s>
            </dd>
          )}
        </div>
        {!isCancelledOrDiverted && (
          <div className="flex flex-col items-end gap-1 text-right">
            <dt className="caption">{messages[assignment.kind]}</dt>
            {assignment.value ? (
              <dd
                className={clsx(
                  "rounded-xl px-3.5 py-1.5 text-title",
                  assignment.kind === "gate" ? "bg-gate text-on-gate" : "bg-surface-variant",
                )}
              >
                {assignment.value}
              </dd>
            ) : (
              <dd className="mt-2.5 font-medium text-secondary">{messages.notAnnounced}</dd>
            )}
          </div>
        )}
        {!isCancelledOrDiverted && flight.checkInCounters && (
          <div className="col-span-full flex items-center justify-between gap-2 rounded-xl bg-surface-variant px-3 py-1.5">
            <dt className="caption">{messages.checkIn}</dt>
            <dd className="text-xl font-black tracking-tight">{flight.checkInCounters}</dd>
          </div>
        )}
      </dl>
      <p className="flex flex-wrap items-center justify-between gap-2 text-detail font-bold">
        <span aria-live="polite">
          <Chip tone={STATUS_TONES[status]}>{formatFlightStatus(flight, now, language)}</Chip>
        </span>
        {phase.countdownMinutes !== null &&
          messages.formatCountdown[flight.direction](
            formatDuration(phase.countdownMinutes, language),
          )}
      </p>
      <FlightProgress status={status} language={language} />
    </section>
  );
}
