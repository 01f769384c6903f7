import { formatFlightStatus, getDisplayStatus, STATUS_LABELS } from "../flights";
import type { AlertType, Language } from "../models";
import { getLocalizedText } from "../text";
import { formatTimeWithDate } from "../time";
import { type AlertChange, type AlertFlight, isAlertTypeRelevant } from "./alertChanges";

const SEPARATOR = " · ";

/** The order of the values that follow the changes. */
const CURRENT_VALUE_ORDER: AlertType[] = ["status", "time", "gate", "carousel"];

// Each phrase precedes its value, so no Turkish suffix has to agree with a variable.
const PHRASES = {
  en: {
    previous: "was",
    previousStatus: "was:",
    gate: { current: "Gate", assigned: "Gate announced:", changed: "New gate" },
    carousel: { current: "Carousel", assigned: "Carousel announced:", changed: "New carousel" },
    departure: { current: "Departs", changed: "New departure time" },
    arrival: { current: "Arrives", changed: "New arrival time" },
  },
  tr: {
    previous: "önceki",
    previousStatus: "önceki durum:",
    gate: { current: "Kapı", assigned: "Kapı belli oldu:", changed: "Yeni kapı" },
    carousel: {
      current: "Bagaj bandı",
      assigned: "Bagaj bandı belli oldu:",
      changed: "Yeni bagaj bandı",
    },
    departure: { current: "Kalkış", changed: "Yeni kalkış saati" },
    arrival: { current: "Varış", changed: "Yeni varış saati" },
  },
};

export interface AlertMessage {
  title: string;
  body: string;
}

interface AlertMessageInput {
  flight: AlertFlight;
  changes: readonly AlertChange[];
  savedNumber: string;
  language: Language;
  now: Date;
}

function formatChange(change: AlertChange, { flight, language, now }: AlertMessageInput): string {
  const phrases = PHRASES[language];
  if (change.type === "status") {
    const label = STATUS_LABELS[change.value][language];
    return `${label} (${phrases.previousStatus} ${STATUS_LABELS[change.previousValue][language]})`;
  }
  if (change.type === "time") {
    const time = formatTimeWithDate(change.value, now, language);
    const previousTime = formatTimeWithDate(change.previousValue, now, language);
    return `${phrases[flight.direction].changed} ${time} (${phrases.previous} ${previousTime})`;
  }
  const { assigned, changed } = phrases[change.type];
  if (change.previousValue === null) return `${assigned} ${change.value}`;
  return `${changed} ${change.value} (${phrases.previous} ${change.previousValue})`;
}

function formatCurrentValue(type: AlertType, input: AlertMessageInput): string | null {
  const { flight, language, now } = input;
  const phrases = PHRASES[language];
  if (type === "status") {
    // "No recent update" would contradict the update that the message brings.
    if (getDisplayStatus(flight, now) === "no_recent_update") return null;
    return formatFlightStatus(flight, now, language);
  }
  if (type === "time") {
    const time = formatTimeWithDate(flight.estimatedTime ?? flight.scheduledTime, now, language);
    return `${phrases[flight.direction].current} ${time}`;
  }
  const value = flight[type];
  return value === null ? null : `${phrases[type].current} ${value}`;
}

/**
 * The body gives each change with its old value, then the rest of the current state: a push service
 * keeps only the latest message for an offline phone.
 */
export function formatAlertMessage(input: AlertMessageInput): AlertMessage {
  const { flight, changes, savedNumber, language } = input;
  const changedTypes = changes.map((change) => change.type);
  const currentValues = CURRENT_VALUE_ORDER.filter((type) => !changedTypes.includes(type))
    .filter((type) => isAlertTypeRelevant(type, flight))
    .flatMap((type) => formatCurrentValue(type, input) ?? []);
  const changedValues = changes.map((change) => formatChange(change, input));
  return {
    title: savedNumber + SEPARATOR + getLocalizedText(flight.cityName, language),
    body: [...changedValues, ...currentValues].join(SEPARATOR),
  };
}
