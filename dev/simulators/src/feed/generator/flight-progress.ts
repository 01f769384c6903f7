import { DELAY_THRESHOLD_MINUTES } from "@leylek/shared";
import { addMinutes } from "date-fns/addMinutes";
import { millisecondsInMinute } from "date-fns/constants";

import { toFeedTime, type WireRow } from "../feed-row";
import type { FlightPlan } from "./day-plan";

/** When the feed first shows each fact, in minutes after the scheduled time. */
const ANNOUNCEMENT_MINUTES = {
  cancellation: -480,
  checkIn: -300,
  carousel: -300,
  gate: -180,
  firstEstimate: -180,
  finalEstimate: -90,
};

/** When each step begins, in minutes after the estimated time. */
const STEP_MINUTES = {
  gateChange: -80,
  goToGate: -60,
  boarding: -40,
  lastCall: -25,
  gateClosed: -15,
  departed: 10,
  carouselChange: -30,
  diversion: -20,
  landed: 0,
  baggage: 20,
};

/** A longer delay is announced in two steps. */
const MAX_FIRST_DELAY_MINUTES = 30;

function getAnnouncedDelayMinutes(plan: FlightPlan, minutesAfterSchedule: number): number {
  if (minutesAfterSchedule >= ANNOUNCEMENT_MINUTES.finalEstimate) return plan.delayMinutes;
  if (minutesAfterSchedule < ANNOUNCEMENT_MINUTES.firstEstimate) return 0;
  return Math.min(plan.delayMinutes, MAX_FIRST_DELAY_MINUTES);
}

function getDepartureProgress(plan: FlightPlan, minutesAfterSchedule: number): Partial<WireRow> {
  const minutesAfterEstimate = minutesAfterSchedule - plan.delayMinutes;
  const gate = plan.finalAssignment;
  if (minutesAfterEstimate >= STEP_MINUTES.departed) return { gate, remark: "Kalktı" };
  if (minutesAfterEstimate >= STEP_MINUTES.gateClosed) return { gate, remark: "Kapı Kapandı" };
  if (minutesAfterEstimate >= STEP_MINUTES.lastCall) return { gate, remark: "Son Çağrı" };
  if (minutesAfterEstimate >= STEP_MINUTES.boarding) return { gate, remark: "Uçağa Gidiniz" };
  if (minutesAfterEstimate >= STEP_MINUTES.goToGate) return { gate, remark: "Kapıya Gidiniz" };
  if (minutesAfterEstimate >= STEP_MINUTES.gateChange && gate !== plan.initialAssignment) {
    return { gate, remark: "Yeni Kapı Kodu" };
  }
  return {
    gate: minutesAfterSchedule >= ANNOUNCEMENT_MINUTES.gate ? plan.initialAssignment : "",
    remark: minutesAfterSchedule >= ANNOUNCEMENT_MINUTES.checkIn ? "Kontuar Açık" : "",
  };
}

function getEnRouteRemark(delayMinutes: number): string {
  if (delayMinutes >= DELAY_THRESHOLD_MINUTES) return "Gecikme";
  return delayMinutes <= -DELAY_THRESHOLD_MINUTES ? "Erken Geliş" : "Zamanında";
}

function getArrivalProgress(plan: FlightPlan, minutesAfterSchedule: number): Partial<WireRow> {
  const minutesAfterEstimate = minutesAfterSchedule - plan.delayMinutes;
  const carousel = plan.finalAssignment;
  if (minutesAfterEstimate >= STEP_MINUTES.diversion && plan.disruption === "diversion") {
    return { remark: "Yönlendirildi", remarkCode: "DVR" };
  }
  if (minutesAfterEstimate >= STEP_MINUTES.landed) {
    const baggageRemark = minutesAfterEstimate >= STEP_MINUTES.baggage ? "Bagaj Bantta" : "";
    return { carousel, remark: "İndi", remarkCode: "LAN", baggageRemark };
  }
  if (minutesAfterEstimate >= STEP_MINUTES.carouselChange && carousel !== plan.initialAssignment) {
    return { carousel, remark: "Yeni Bagaj Alım Kodu" };
  }
  const isEnRoute = minutesAfterSchedule >= ANNOUNCEMENT_MINUTES.firstEstimate;
  return {
    carousel: minutesAfterSchedule >= ANNOUNCEMENT_MINUTES.carousel ? plan.initialAssignment : "",
    remark: isEnRoute ? getEnRouteRemark(plan.delayMinutes) : "",
  };
}

/** Returns the fields of a flight's row that change as the day runs, as they are at `now`. */
export function getFlightProgress(plan: FlightPlan, now: Date): Partial<WireRow> {
  const minutesAfterSchedule =
    (now.getTime() - plan.scheduledTime.getTime()) / millisecondsInMinute;
  if (plan.disruption === "cancellation") {
    const isAnnounced = minutesAfterSchedule >= ANNOUNCEMENT_MINUTES.cancellation;
    return isAnnounced ? { remark: "İptal", gate: "-" } : {};
  }
  const delayMinutes = getAnnouncedDelayMinutes(plan, minutesAfterSchedule);
  const getProgress = plan.direction === "departure" ? getDepartureProgress : getArrivalProgress;
  return {
    estimatedDatetime: toFeedTime(addMinutes(plan.scheduledTime, delayMinutes)),
    ...getProgress(plan, minutesAfterSchedule),
  };
}
