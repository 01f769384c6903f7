import { useEffect, useState } from "react";

import { useSavedFlights } from "../context/SavedFlightsContext";
import { useServices } from "../context/ServicesContext";
import { useSettings } from "../context/SettingsContext";
import { createAlertQueue } from "../services/push/alertQueue";
import type { NotificationPermission } from "../services/push/types";
import { createTagStore, type Tag } from "../services/storage/tagStore";
import { useResumeEffect } from "./useResumeEffect";

/**
 * Keeps the server in step with the saved flights, the settings and `permission`, which is null
 * until it is known. Returns the current tags.
 */
export function useAlertQueue(
  initialTags: Tag[],
  permission: NotificationPermission | null,
): Tag[] {
  const { database, pushGateway, pushTokens, generateUuid } = useServices();
  const { settings, updateSettings } = useSettings();
  const { language, alertTypes, pushEnabled } = settings;
  const savedFlights = useSavedFlights();
  const [tags, setTags] = useState(initialTags);
  const [queue] = useState(() =>
    createAlertQueue({
      gateway: pushGateway,
      tagStore: createTagStore(database, initialTags, setTags),
      initialDeviceId: settings.pushDeviceId,
      storeDeviceId: (pushDeviceId) => updateSettings({ pushDeviceId }),
      generateUuid,
      getToken: pushTokens.getToken,
    }),
  );

  useResumeEffect(queue.resendIntent);
  useEffect(() => pushTokens.onToken(queue.setToken), [pushTokens, queue]);

  useEffect(() => {
    if (permission === null) return;
    const canAlert = pushEnabled && permission === "granted";
    const flights = canAlert ? savedFlights.filter(({ alertsOn }) => alertsOn) : [];
    queue.setIntent({ flights, preferences: { language, alertTypes } });
    return () => queue.setIntent(null);
  }, [queue, permission, pushEnabled, savedFlights, language, alertTypes]);

  return tags;
}
