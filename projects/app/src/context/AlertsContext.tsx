import { type ReactElement, type ReactNode, useMemo } from "react";

import { useAlertQueue } from "../hooks/useAlertQueue";
import {
  type PermissionState,
  useNotificationPermission,
} from "../hooks/useNotificationPermission";
import type { Tag } from "../services/storage/tagStore";
import { createRequiredContext } from "./createRequiredContext";

interface AlertsState extends PermissionState {
  /** The system is known not to show notifications. */
  isPermissionMissing: boolean;
  tags: Tag[];
}

interface AlertsProviderProps {
  initialTags: Tag[];
  children: ReactNode;
}

const [AlertsContext, useAlerts] = createRequiredContext<AlertsState>("AlertsContext");
export { useAlerts };

export function AlertsProvider({ initialTags, children }: AlertsProviderProps): ReactElement {
  const { permission, requestPermission } = useNotificationPermission();
  const tags = useAlertQueue(initialTags, permission);

  const state = useMemo(() => {
    const isPermissionMissing = permission !== null && permission !== "granted";
    return { permission, isPermissionMissing, requestPermission, tags };
  }, [permission, requestPermission, tags]);

  return <AlertsContext value={state}>{children}</AlertsContext>;
}
