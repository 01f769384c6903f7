import { millisecondsInMinute } from "date-fns/constants";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./ServicesContext";

const [NowContext, useNow] = createRequiredContext<Date>("NowContext");
export { useNow };

/** The one timer behind `useNow`. It ticks on each minute and when the app returns. */
export function NowProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, systemEvents } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, now]);

  useEffect(
    () => systemEvents.onForegroundChange(() => setNow(clock.getNow())),
    [clock, systemEvents],
  );

  return <NowContext value={now}>{children}</NowContext>;
}
