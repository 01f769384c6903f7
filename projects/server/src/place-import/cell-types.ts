import {
  CATEGORY_LABELS,
  type LocalizedText,
  normalizeSearchText,
  ZONE_LABELS,
} from "@leylek/shared";

const TRUE_WORDS = ["yes", "y", "true", "1", "x", "evet", "e", "dogru", "var"];
const FALSE_WORDS = ["no", "n", "false", "0", "hayir", "h", "yanlis", "yok"];
const NO_VALUE_PATTERN = /^([-–—]|n\/a|yok)?$/i;
const NUMBER_PATTERN = /^[+-]?\d+(\.\d*)?(E[+-]\d+)?$/i;

export interface CellType<Value> {
  /** Returns undefined for text that is not a value of this type. */
  parseText: (text: string) => Value | undefined;
  /** Tells staff what to enter instead. */
  message: string;
}

/** Accepts an id, or its English or Turkish label. */
function defineLabelCell<Id extends string>(labels: Record<Id, LocalizedText>): CellType<Id> {
  const entries = Object.entries(labels) as [Id, LocalizedText][];
  const idsByText = new Map(
    entries.flatMap(([id, { en, tr }]) =>
      [id, en, tr, en.replace("&", "and")].map((text) => [normalizeSearchText(text), id]),
    ),
  );
  return {
    parseText: (text) => idsByText.get(normalizeSearchText(text)),
    message: `Use one of these: ${entries.map(([, { en }]) => en).join(", ")}.`,
  };
}

/** No valid floor or coordinate reaches 1,000, so a comma or a point is a decimal separator. */
function parseNumber(text: string): number | null | undefined {
  if (NO_VALUE_PATTERN.test(text)) return null;
  const numberText = text.replace(",", ".").replace(/^[−–]/, "-");
  return NUMBER_PATTERN.test(numberText) ? Number(numberText) : undefined;
}

export const CATEGORY_CELL = defineLabelCell(CATEGORY_LABELS);
export const ZONE_CELL = defineLabelCell(ZONE_LABELS);

export const COORDINATE_CELL: CellType<number | null> = {
  parseText: parseNumber,
  message: "Enter a number of metres, such as -135.",
};

export const FLOOR_CELL: CellType<number | null> = {
  parseText: (text) => parseNumber(text.replace(/floor|level|kat/i, "").trim()),
  message: "Enter a floor number, such as 2.",
};

export const BOOLEAN_CELL: CellType<boolean> = {
  parseText(text) {
    const word = normalizeSearchText(text);
    if (TRUE_WORDS.includes(word)) return true;
    return FALSE_WORDS.includes(word) || NO_VALUE_PATTERN.test(text) ? false : undefined;
  },
  message: "Enter Yes or No.",
};

/** Removes the word from "Gate F7" or "F7 kapısı". The place model validates the rest. */
export function parseGate(text: string): string | null {
  return NO_VALUE_PATTERN.test(text) ? null : text.replace(/gate|kap[ıi](s[ıi])?/i, "");
}
