import type { SavedFlight } from "@leylek/shared";

import { useAlerts } from "../context/AlertsContext";
import { useSettings } from "../context/SettingsContext";

/** `disabled` comes from Settings, and `blocked` from the system's permission. */
export type AlertStatus = "on" | "off" | "disabled" | "blocked" | "pending" | "unavailable";

const STATUSES_BY_TAG_STATUS = {
  confirmed: "on",
  pending: "pending",
  refused: "unavailable",
} as const;

export function useAlertStatus({ flight, alertsOn }: SavedFlight): AlertStatus {
  const { isPermissionMissing, tags } = useAlerts();
  const { pushEnabled, alertTypes } = useSettings().settings;
  if (!alertsOn) return "off";
  if (!pushEnabled || alertTypes.length === 0) return "disabled";
  if (isPermissionMissing) return "blocked";
  const tag = tags.find(({ flightId }) => flightId === flight.id);
  return STATUSES_BY_TAG_STATUS[tag?.status ?? "pending"];
}
