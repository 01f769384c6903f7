import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { useServices } from "./ServicesContext";

/** Pauses polling in the background, and refreshes on return and on reconnection. */
export default function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemEvents } = useServices();
  const [queryClient] = useState(() => new QueryClient());

  useEffect(
    () => systemEvents.onForegroundChange((isForeground) => focusManager.setFocused(isForeground)),
    [systemEvents],
  );

  useEffect(
    () =>
      systemEvents.onReconnect(
        () => void queryClient.refetchQueries({ type: "active", stale: true }),
      ),
    [queryClient, systemEvents],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
