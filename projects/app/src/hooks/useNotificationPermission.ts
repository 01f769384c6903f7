import { useCallback, useEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { useLocalization } from "../i18n/useLocalization";
import { reportError } from "../lib/reportError";
import type { NotificationPermission } from "../services/push/types";
import { useResumeEffect } from "./useResumeEffect";

export interface PermissionState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** Shows the system's dialog, or opens system settings once the dialog no longer appears. */
  requestPermission: () => void;
}

export function useNotificationPermission(): PermissionState {
  const { notificationPermissions } = useServices();
  const channelName = useLocalization().t("alerts.channelName");
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  // Android shows its dialog only to an app that has a channel.
  useEffect(() => {
    notificationPermissions.setChannelName(channelName).catch(reportError);
  }, [notificationPermissions, channelName]);

  useResumeEffect(() => {
    notificationPermissions.getPermission().then(setPermission, reportError);
  });

  const requestPermission = useCallback(() => {
    if (permission === "denied") notificationPermissions.openSettings().catch(reportError);
    else notificationPermissions.requestPermission().then(setPermission, reportError);
  }, [notificationPermissions, permission]);

  return { permission, requestPermission };
}
