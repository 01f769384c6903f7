import { useEffect, useEffectEvent } from "react";

import { useServices } from "../context/ServicesContext";

/** Calls `callback` at launch, when the app returns to the foreground and on reconnection. */
export function useResumeEffect(callback: () => void): void {
  const { systemEvents } = useServices();
  const handleResume = useEffectEvent(callback);

  useEffect(() => {
    handleResume();
    const unsubscribeReconnect = systemEvents.onReconnect(() => handleResume());
    const unsubscribeForeground = systemEvents.onForegroundChange((isForeground) => {
      if (isForeground) handleResume();
    });
    return () => {
      unsubscribeReconnect();
      unsubscribeForeground();
    };
  }, [systemEvents]);
}
