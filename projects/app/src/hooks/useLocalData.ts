import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import type { AppDependencies } from "../dependencies";
import { type LocalData, openLocalData } from "../services/storage/openLocalData";

/** Returns null while the data opens, and throws to the error boundary when that fails. */
export function useLocalData(dependencies: AppDependencies): LocalData | null {
  const { i18n } = useTranslation();
  const [result, setResult] = useState<LocalData | Error | null>(null);

  // The chosen language is applied first, so that no frame shows the device's language.
  const handleOpen = useEffectEvent(async (localData: LocalData) => {
    const { language } = localData.storedSettings;
    if (language) await i18n.changeLanguage(language);
    setResult(localData);
  });

  useEffect(() => {
    openLocalData(dependencies).then(
      (localData) => handleOpen(localData),
      (cause: unknown) =>
        setResult(new Error("Failed to open the local database or settings", { cause })),
    );
  }, [dependencies]);

  if (result instanceof Error) throw result;
  return result;
}
