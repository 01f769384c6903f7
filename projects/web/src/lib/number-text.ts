const NUMBER_PATTERN = /^[+-]?\d+([.,]\d*)?$/;

/** Accepts a decimal point or comma. Empty text is null, and text that is no number is NaN. */
export function parseNumberText(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === "") return null;
  return NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(",", ".")) : NaN;
}
