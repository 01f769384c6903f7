import { getLocalizedText, type Language, type LocalizedText } from "@leylek/shared";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

export interface Localization {
  t: TFunction;
  language: Language;
  /** Selects the current language of content from the server. */
  localize: (text: LocalizedText) => string;
}

export function useLocalization(): Localization {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(
    () => ({ t, language, localize: (text) => getLocalizedText(text, language) }),
    [t, language],
  );
}
