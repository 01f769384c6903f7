import type { Language } from "@leylek/shared";
import { createInstance, type i18n, type ResourceLanguage } from "i18next";

import * as messages from "./messages";

type MessageGroups = typeof messages;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: { [Group in keyof MessageGroups]: MessageGroups[Group]["en"] } };
  }
}

function selectTranslation(language: Language): ResourceLanguage {
  const groups = Object.entries(messages).map(([name, group]) => [name, group[language]] as const);
  return { translation: Object.fromEntries(groups) };
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: selectTranslation("en"), tr: selectTranslation("tr") },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
