import { getDisplayStatus, getEffectiveTime, isFlightDataStale, isFlightPending } from "../flights";
import type { Flight } from "../models";
import type { Instant } from "../time";
import { getGateDeadline, getGateLeadMinutes } from "./deadlines";
import { getMinutesBetween, JOURNEY_MINUTES, type MinuteRange } from "./durations";
import { estimateTerminalWalkDuration, estimateWalkDuration } from "./gateRoute";

export interface ConnectionLeg {
  flight: Flight;
  /** The time of the feed read that `flight` reflects. */
  feedCheckedAt: string | null;
}

export interface ConnectionStep extends MinuteRange {
  kind: "landing_to_transfer" | "passport_control" | "transfer_security" | "walk";
}

export type ConnectionVerdict = "sufficient" | "marginal" | "insufficient";

/** The state of a leg that rules out the verdict `sufficient`, whatever the buffer. */
export type ConnectionWarning = "cancelled" | "diverted" | "stale";

export interface ConnectionAssessment {
  verdict: ConnectionVerdict;
  warning: ConnectionWarning | null;
  /** From landing to departure. Negative when the arrival lands after the departure. */
  layoverMinutes: number;
  steps: ConnectionStep[];
  gateDeadline: string;
  gateLeadMinutes: number;
  /** `layoverMinutes` less `steps` and `gateLeadMinutes`: worst case to best. May be negative. */
  bufferMinutes: MinuteRange;
  /** The time available in the city. Null under 8 h, and with a cancelled or diverted leg. */
  cityMinutes: number | null;
}

function listSteps(arrival: Flight, departure: Flight): ConnectionStep[] {
  const passportSteps: ConnectionStep[] =
    arrival.scope === departure.scope
      ? []
      : [{ kind: "passport_control", ...JOURNEY_MINUTES.passportControl }];
  return [
    { kind: "landing_to_transfer", ...JOURNEY_MINUTES.landingToTransfer },
    ...passportSteps,
    { kind: "transfer_security", ...JOURNEY_MINUTES.transferSecurity },
    { kind: "walk", ...(estimateWalkDuration(departure.gate) ?? estimateTerminalWalkDuration()) },
  ];
}

/** An arrival that current data shows as overdue cannot land before `now`. */
function getLandingTime({ flight, feedCheckedAt }: ConnectionLeg, now: Date): Instant {
  const effectiveTime = getEffectiveTime(flight);
  const isOverdue = isFlightPending(flight, now) && Date.parse(effectiveTime) < now.getTime();
  return isOverdue && !isFlightDataStale(feedCheckedAt, now) ? now : effectiveTime;
}

function findWarning(legs: ConnectionLeg[], now: Date): ConnectionWarning | null {
  const statuses = legs.map(({ flight }) => getDisplayStatus(flight, now));
  if (statuses.includes("cancelled")) return "cancelled";
  if (statuses.includes("diverted")) return "diverted";
  const hasStaleData = legs.some(({ feedCheckedAt }) => isFlightDataStale(feedCheckedAt, now));
  return hasStaleData || statuses.includes("no_recent_update") ? "stale" : null;
}

function subtractSteps(availableMinutes: number, steps: ConnectionStep[]): MinuteRange {
  return {
    minMinutes: steps.reduce((minutes, step) => minutes - step.maxMinutes, availableMinutes),
    maxMinutes: steps.reduce((minutes, step) => minutes - step.minMinutes, availableMinutes),
  };
}

function isBlockingWarning(warning: ConnectionWarning | null): boolean {
  return warning === "cancelled" || warning === "diverted";
}

function getVerdict(buffer: MinuteRange, warning: ConnectionWarning | null): ConnectionVerdict {
  if (isBlockingWarning(warning) || buffer.maxMinutes < 0) return "insufficient";
  const isSufficient = warning === null && buffer.minMinutes >= JOURNEY_MINUTES.sufficientBuffer;
  return isSufficient ? "sufficient" : "marginal";
}

function getCityMinutes(layoverMinutes: number): number | null {
  if (layoverMinutes < JOURNEY_MINUTES.minCityLayover) return null;
  return layoverMinutes - JOURNEY_MINUTES.cityVisitOverhead;
}

/** Assesses a connection on one booking. Separate tickets get no verdict. */
export function assessConnection(
  arrival: ConnectionLeg,
  departure: ConnectionLeg,
  now: Date,
): ConnectionAssessment {
  const landingTime = getLandingTime(arrival, now);
  const layoverMinutes = getMinutesBetween(landingTime, getEffectiveTime(departure.flight));
  const gateLeadMinutes = getGateLeadMinutes(departure.flight);
  const steps = listSteps(arrival.flight, departure.flight);
  const bufferMinutes = subtractSteps(layoverMinutes - gateLeadMinutes, steps);
  const warning = findWarning([arrival, departure], now);
  return {
    verdict: getVerdict(bufferMinutes, warning),
    warning,
    layoverMinutes,
    steps,
    gateDeadline: getGateDeadline(departure.flight),
    gateLeadMinutes,
    bufferMinutes,
    cityMinutes: isBlockingWarning(warning) ? null : getCityMinutes(layoverMinutes),
  };
}
