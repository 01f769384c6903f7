import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import {
  applyDefaultSettings,
  type Settings,
  writeStoredSettings,
} from "../services/storage/settingsStore";
import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./ServicesContext";

interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once. Rejects when they cannot be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

interface SettingsProviderProps {
  initialStoredSettings: Partial<Settings>;
  children: ReactNode;
}

const [SettingsContext, useSettings] = createRequiredContext<SettingsState>("SettingsContext");
export { useSettings };

export function SettingsProvider({
  initialStoredSettings,
  children,
}: SettingsProviderProps): ReactElement {
  const { settingsStorage, device } = useServices();
  const { i18n } = useTranslation();
  const [storedSettings, setStoredSettings] = useState(initialStoredSettings);
  // Two updates before the next render must build on each other.
  const latestSettingsRef = useRef(initialStoredSettings);

  const updateSettings = useCallback(
    (changes: Partial<Settings>) => {
      latestSettingsRef.current = { ...latestSettingsRef.current, ...changes };
      setStoredSettings(latestSettingsRef.current);
      return writeStoredSettings(settingsStorage, latestSettingsRef.current);
    },
    [settingsStorage],
  );

  const state = useMemo(
    () => ({ settings: applyDefaultSettings(storedSettings, device.languageCode), updateSettings }),
    [storedSettings, device, updateSettings],
  );

  const { language } = state.settings;
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <SettingsContext value={state}>{children}</SettingsContext>;
}
