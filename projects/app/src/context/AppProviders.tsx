import { type ReactElement, type ReactNode, useMemo } from "react";

import type { AppDependencies } from "../dependencies";
import { useLocalData } from "../hooks/useLocalData";
import { NowProvider } from "./NowContext";
import QueryProvider from "./QueryProvider";
import { ServicesContext } from "./ServicesContext";
import { SettingsProvider } from "./SettingsContext";

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Renders nothing, behind the splash screen, until the phone's data is open. */
export default function AppProviders({
  dependencies,
  children,
}: AppProvidersProps): ReactElement | null {
  const localData = useLocalData(dependencies);
  const services = useMemo(
    () => localData && { ...dependencies, database: localData.database },
    [dependencies, localData],
  );
  if (!localData) return null;

  return (
    <ServicesContext value={services}>
      <SettingsProvider initialStoredSettings={localData.storedSettings}>
        <NowProvider>
          <QueryProvider>{children}</QueryProvider>
        </NowProvider>
      </SettingsProvider>
    </ServicesContext>
  );
}
