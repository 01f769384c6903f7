import { getDisplayStatus, getEffectiveTime, isFlightDataStale, isFlightPending } from "../flights";
import type { Direction, Flight } from "../models";
import type { Instant } from "../time";
import { getGateDeadline, getGateLeadMinutes } from "./deadlines";
import { getMinutesBetween, JOURNEY_MINUTES, type MinuteRange } from "./durations";
import { estimateTerminalWalkDuration, estimateWalkDuration } from "./gateRoute";

export interface ConnectionLeg {
  flight: Flight;
  /** The time of the feed read that `flight` reflects. */
  feedCheckedAt: string | null;
}

interface ConnectionStep extends MinuteRange {
  kind: "landing_to_transfer" | "passport_control" | "transfer_security" | "walk";
}

type ConnectionVerdict = "sufficient" | "marginal" | "insufficient";
export type DisplayVerdict = ConnectionVerdict | "unconfirmed";

/** In descending order of severity. */
const WARNING_KINDS = [
  "cancelled",
  "diverted",
  "gate_closed",
  "last_call",
  "deadline_passed",
  "stale",
] as const;

/** The state of a leg that rules out the verdict `sufficient`, whatever the buffer. */
interface ConnectionWarning {
  kind: (typeof WARNING_KINDS)[number];
  leg: Direction;
}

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
  /** The longest duration of `steps` has elapsed since landing, so the buffer is being used up. */
  hasTransferTimeElapsed: boolean;
  /** The time still available in the city. Null under 8 h, and with a blocking warning. */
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

function getWarningKind(
  { flight, feedCheckedAt }: ConnectionLeg,
  now: Date,
): ConnectionWarning["kind"] | null {
  const status = getDisplayStatus(flight, now);
  if (status === "cancelled" || status === "diverted") return status;
  if (flight.direction === "departure") {
    if (status === "gate_closed" || status === "last_call") return status;
    if (now.getTime() >= Date.parse(getGateDeadline(flight))) return "deadline_passed";
  }
  return status === "no_recent_update" || isFlightDataStale(feedCheckedAt, now) ? "stale" : null;
}

/** Returns the most serious warning of the two legs. */
function findWarning(
  arrival: ConnectionLeg,
  departure: ConnectionLeg,
  now: Date,
): ConnectionWarning | null {
  for (const kind of WARNING_KINDS) {
    if (getWarningKind(arrival, now) === kind) return { kind, leg: "arrival" };
    if (getWarningKind(departure, now) === kind) return { kind, leg: "departure" };
  }
  return null;
}

function subtractSteps(availableMinutes: number, steps: ConnectionStep[]): MinuteRange {
  return {
    minMinutes: steps.reduce((minutes, step) => minutes - step.maxMinutes, availableMinutes),
    maxMinutes: steps.reduce((minutes, step) => minutes - step.minMinutes, availableMinutes),
  };
}

/** True when the buffer no longer applies: a leg is disrupted, or the time to reach the gate is over. */
export function isBlockingWarning(warning: ConnectionWarning | null): boolean {
  return warning !== null && warning.kind !== "stale";
}

function getVerdict(buffer: MinuteRange, warning: ConnectionWarning | null): ConnectionVerdict {
  if (isBlockingWarning(warning) || buffer.maxMinutes < 0) return "insufficient";
  const isSufficient = warning === null && buffer.minMinutes >= JOURNEY_MINUTES.sufficientBuffer;
  return isSufficient ? "sufficient" : "marginal";
}

/** Returns `unconfirmed` when stale data alone lowered the verdict. */
export function getDisplayVerdict({
  verdict,
  bufferMinutes,
}: ConnectionAssessment): DisplayVerdict {
  const isLowered = verdict === "marginal" && getVerdict(bufferMinutes, null) === "sufficient";
  return isLowered ? "unconfirmed" : verdict;
}

function getCityMinutes(layoverMinutes: number, elapsedMinutes: number): number | null {
  if (layoverMinutes < JOURNEY_MINUTES.minCityLayover) return null;
  const cityMinutes = layoverMinutes - elapsedMinutes - JOURNEY_MINUTES.cityVisitOverhead;
  return cityMinutes < JOURNEY_MINUTES.minCityVisit ? null : cityMinutes;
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
  const warning = findWarning(arrival, departure, now);
  const elapsedMinutes = Math.max(getMinutesBetween(landingTime, now), 0);
  const maxTransferMinutes = steps.reduce((minutes, step) => minutes + step.maxMinutes, 0);
  return {
    verdict: getVerdict(bufferMinutes, warning),
    warning,
    layoverMinutes,
    steps,
    gateDeadline: getGateDeadline(departure.flight),
    gateLeadMinutes,
    bufferMinutes,
    hasTransferTimeElapsed: elapsedMinutes > maxTransferMinutes,
    cityMinutes: isBlockingWarning(warning) ? null : getCityMinutes(layoverMinutes, elapsedMinutes),
  };
}
