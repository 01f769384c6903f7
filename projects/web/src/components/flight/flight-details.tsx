import {
  type Flight,
  formatAirportDate,
  formatFlightTitle,
  formatTimeWithDate,
  getCarrierByNumber,
  getFlightAssignment,
  getFlightPath,
  getFlightPhase,
  isFlightDataStale,
  type Language,
} from "@leylek/shared";
import { Clock, Smartphone, WifiOff } from "lucide-react";
import type { ReactElement } from "react";

import { MESSAGES } from "@/components/public/messages";
import { getButtonClassName } from "@/components/ui/button";
import { AirlineLogo } from "@/components/ui/media-image";
import { Notice } from "@/components/ui/notice";

import { CodeshareCard } from "./codeshare-card";
import { GateRouteCard } from "./gate-route-card";
import { PickupCard } from "./pickup-card";
import { SummaryCard } from "./summary-card";

interface FlightDetailsProps {
  flight: Flight;
  flightNumber: string;
  feedCheckedAt: string | null;
  hasRefreshFailed: boolean;
  now: Date;
  language: Language;
}

export function FlightDetails(props: FlightDetailsProps): ReactElement {
  const { flight, flightNumber, feedCheckedAt, hasRefreshFailed, now, language } = props;
  const messages = MESSAGES[language];
  const carrier = getCarrierByNumber(flight, flightNumber);
  const phase = getFlightPhase(flight, now, feedCheckedAt);
  const { kind, value, previousValue } = getFlightAssignment(flight);
  const lastUpdated = messages.formatLastUpdated(
    formatTimeWithDate(feedCheckedAt ?? flight.updatedAt, now, language),
  );

  return (
    <>
      <div className="flex items-center justify-between gap-3 py-1">
        <div className="min-w-0 text-detail font-medium wrap-anywhere text-secondary">
          <h1 className="text-xl font-extrabold tracking-tight text-primary">
            {formatFlightTitle(flight, carrier.flightNumber, language)}
          </h1>
          <p>
            {carrier.airlineName} · {formatAirportDate(flight.scheduledTime, language)}
          </p>
          {carrier.flightNumber !== flight.operatingFlightNumber && (
            <p>{messages.formatOperator(flight.airlineName)}</p>
          )}
        </div>
        <AirlineLogo source={carrier.logoUrl} />
      </div>

      {hasRefreshFailed && (
        <Notice tone="danger" icon={WifiOff} title={messages.refreshFailed}>
          <span className="inline-block">{lastUpdated}</span>
        </Notice>
      )}
      {!hasRefreshFailed && isFlightDataStale(feedCheckedAt, now) && (
        <Notice tone="warning" icon={Clock} title={messages.stale}>
          <span className="inline-block">{lastUpdated}</span>
        </Notice>
      )}
      {value && previousValue && phase.kind !== "departed" && (
        <Notice tone="warning" title={messages.formatNewAssignment[kind](value)}>
          {messages.formatPreviousAssignment(previousValue)}
        </Notice>
      )}

      <SummaryCard flight={flight} phase={phase} now={now} language={language} />
      {flight.status === "cancelled" && (
        <Notice tone="danger" title={messages.cancelledTitle}>
          {messages.cancelledMessage}
        </Notice>
      )}
      <GateRouteCard gate={flight.gate} phase={phase} language={language} />
      {phase.kind !== "no_recent_update" && <PickupCard flight={flight} language={language} />}
      <CodeshareCard flight={flight} shownNumber={carrier.flightNumber} language={language} />

      <p className="text-center text-detail text-secondary">{lastUpdated}</p>
      <div className="sticky bottom-0 -mx-4 mt-auto grid min-h-19 bg-background px-4 py-3">
        <a
          href={`leylek://${getFlightPath(flight.id, carrier.flightNumber)}`}
          className={getButtonClassName("primary")}
        >
          <Smartphone size={18} />
          {messages.openApp}
        </a>
      </div>
    </>
  );
}
