import type { Language, LocalizedText } from "../models";

/** Returns the text in `language`, or in the other language when that translation is missing. */
export function getLocalizedText(text: LocalizedText, language: Language): string {
  const otherLanguage = language === "en" ? "tr" : "en";
  return text[language].trim() === "" ? text[otherLanguage] : text[language];
}

/** Upper-cases without toLocaleUpperCase, whose locale support varies between Hermes builds. */
export function toUpperCaseInLanguage(text: string, language: Language): string {
  return (language === "tr" ? text.replaceAll("i", "İ") : text).toUpperCase();
}
