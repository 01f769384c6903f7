/**
 * Reduces `text` to lower-case ASCII letters and digits. İ, I, ı and i become one letter, and
 * diacritics, spaces and punctuation are dropped.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replaceAll("ı", "i")
    .replace(/[^a-z\d]/g, "");
}

/**
 * Returns the normalized remainder of `name` from the start of each of its words:
 * "New York" gives "newyork" and "york", and "SunExpress" gives "sunexpress" and "express".
 */
export function listSearchTerms(name: string): string[] {
  const words = name.replace(/([a-z])([A-Z])/g, "$1 $2").split(/[\s\-/(]+/);
  return words.map((_word, index) => normalizeSearchText(words.slice(index).join("")));
}
