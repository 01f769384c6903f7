import type {
  Flight,
  FlightStatus,
  Language,
  LocalizedText,
  PassengerInstruction,
} from "../models";
import { formatDuration } from "../time";
import { getDelayMinutes, isFlightFinished, isFlightLate, isFlightPending } from "./flightTiming";

/** What a status chip says. */
export type DisplayStatus = FlightStatus | PassengerInstruction | "no_recent_update";

type FlightStatusFields = Pick<
  Flight,
  "status" | "passengerInstruction" | "scheduledTime" | "estimatedTime" | "actualTime"
>;

export type Tone = "neutral" | "success" | "warning" | "danger" | "info";

/** The app, the push messages and the public flight page use the same words. */
export const STATUS_LABELS: Record<DisplayStatus, LocalizedText> = {
  scheduled: { en: "Scheduled", tr: "Planlandı" },
  on_time: { en: "On time", tr: "Zamanında" },
  delayed: { en: "Delayed", tr: "Gecikmeli" },
  check_in_open: { en: "Check-in open", tr: "Kontuar açık" },
  go_to_gate: { en: "Go to gate", tr: "Kapıya gidin" },
  boarding: { en: "Boarding", tr: "Biniş başladı" },
  last_call: { en: "Last call", tr: "Son çağrı" },
  gate_closed: { en: "Gate closed", tr: "Kapı kapandı" },
  departed: { en: "Departed", tr: "Kalktı" },
  landed: { en: "Landed", tr: "İndi" },
  baggage: { en: "Bags arriving", tr: "Bagaj bantta" },
  cancelled: { en: "Cancelled", tr: "İptal edildi" },
  diverted: { en: "Diverted", tr: "Yönlendirildi" },
  no_recent_update: { en: "No recent update", tr: "Güncel bilgi yok" },
};

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  scheduled: "neutral",
  on_time: "success",
  delayed: "warning",
  check_in_open: "success",
  go_to_gate: "info",
  boarding: "info",
  last_call: "danger",
  gate_closed: "neutral",
  departed: "neutral",
  landed: "success",
  baggage: "success",
  cancelled: "danger",
  diverted: "danger",
  no_recent_update: "neutral",
};

export function getDisplayStatus(flight: FlightStatusFields, now: Date): DisplayStatus {
  if (isFlightFinished(flight)) return flight.status;
  if (!isFlightPending(flight, now)) return "no_recent_update";
  return flight.passengerInstruction ?? flight.status;
}

/** Returns "45 min late" or "45 dk gecikme". */
export function formatDelay(delayMinutes: number, language: Language): string {
  return `${formatDuration(delayMinutes, language)} ${{ en: "late", tr: "gecikme" }[language]}`;
}

/** Returns the text of the status chip, with the length of the delay when it is known. */
export function formatFlightStatus(
  flight: FlightStatusFields,
  now: Date,
  language: Language,
): string {
  const displayStatus = getDisplayStatus(flight, now);
  if (displayStatus === "delayed" && isFlightLate(flight)) {
    return formatDelay(getDelayMinutes(flight), language);
  }
  return STATUS_LABELS[displayStatus][language];
}
