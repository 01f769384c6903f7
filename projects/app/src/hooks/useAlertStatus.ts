import type { SavedFlight } from "@leylek/shared";

import { useAlerts } from "../context/AlertsContext";
import { useSettings } from "../context/SettingsContext";

/** `blocked`: the flight's switch is on, but the app's switch or the system's permission is off. */
export type AlertStatus = "on" | "off" | "blocked" | "pending" | "unavailable";

const STATUSES_BY_TAG_STATUS = {
  confirmed: "on",
  pending: "pending",
  refused: "unavailable",
} as const;

export function useAlertStatus({ flight, alertsOn }: SavedFlight): AlertStatus {
  const { isPermissionMissing, tags } = useAlerts();
  const { pushEnabled } = useSettings().settings;
  if (!alertsOn) return "off";
  if (!pushEnabled || isPermissionMissing) return "blocked";
  const tag = tags.find(({ flightId }) => flightId === flight.id);
  return STATUSES_BY_TAG_STATUS[tag?.status ?? "pending"];
}
