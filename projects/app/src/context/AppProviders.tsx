import { type ReactElement, type ReactNode, useMemo } from "react";

import type { AppDependencies } from "../dependencies";
import { useLocalData } from "../hooks/useLocalData";
import { AlertsProvider } from "./AlertsContext";
import { NowProvider } from "./NowContext";
import QueryProvider from "./QueryProvider";
import { SavedFlightsProvider } from "./SavedFlightsContext";
import { ServicesContext } from "./ServicesContext";
import { SettingsProvider } from "./SettingsContext";
import { ToastProvider } from "./ToastContext";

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
          <QueryProvider>
            <SavedFlightsProvider initialFlights={localData.savedFlights}>
              <AlertsProvider initialTags={localData.tags}>
                <ToastProvider>{children}</ToastProvider>
              </AlertsProvider>
            </SavedFlightsProvider>
          </QueryProvider>
        </NowProvider>
      </SettingsProvider>
    </ServicesContext>
  );
}
