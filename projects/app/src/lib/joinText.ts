type OptionalText = string | false | null | undefined;

/** Joins the parts that are present for display: "TK0001 · JFK". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the parts that are present into one label for screen readers. */
export function joinLabelParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(", ");
}

/** Replaces the spaces in `text` with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00A0");
}

/** Keeps each range in `text`, such as "12–18", on one line with a word joiner after its dash. */
export function preventRangeBreaks(text: string): string {
  return text.replaceAll("–", "–\u2060");
}
