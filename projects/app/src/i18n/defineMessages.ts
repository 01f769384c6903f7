import type { Language } from "@leylek/shared";

/**
 * Turns `{ key: { en, tr } }` into the per-language tables that i18next reads. A missing
 * translation is a type error. Messages use no `count` plurals: Hermes lacks Intl.PluralRules.
 */
export function defineMessages<Key extends string>(
  messages: Record<Key, Record<Language, string>>,
): Record<Language, Record<Key, string>> {
  function selectLanguage(language: Language): Record<Key, string> {
    const entries = Object.entries<Record<Language, string>>(messages);
    return Object.fromEntries(entries.map(([key, text]) => [key, text[language]])) as Record<
      Key,
      string
    >;
  }
  return { en: selectLanguage("en"), tr: selectLanguage("tr") };
}
