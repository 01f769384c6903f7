import type { Language, Scope } from "@leylek/shared";

const TURKISH_LETTER_PATTERN = /[ÇĞİÖŞÜ]/;
// An airport code in parentheses, or a word.
const TOKEN_PATTERN = /\([A-Z]{3}\)|\p{L}+/gu;

/** A name in mixed case is taken to be spelled as intended. */
function toProperCase(name: string, language: Language): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name.replace(TOKEN_PATTERN, (token) =>
    token.startsWith("(")
      ? token
      : token.charAt(0).toLocaleUpperCase(language) + token.slice(1).toLocaleLowerCase(language),
  );
}

// The feed writes some foreign names with an English capital I ("BERLIN"), which is not a dotless ı.
function detectLanguage(name: string): Language {
  return TURKISH_LETTER_PATTERN.test(name) ? "tr" : "en";
}

export function formatAirlineName(feedName: string): string {
  return toProperCase(feedName, detectLanguage(feedName));
}

export function formatCityName(feedName: string, scope: Scope): string {
  return toProperCase(feedName, scope === "domestic" ? "tr" : detectLanguage(feedName));
}
