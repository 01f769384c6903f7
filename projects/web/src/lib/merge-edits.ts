import { differenceWith, isEqual, isPlainObject, mapValues, pick, uniq } from "es-toolkit";

/** The place form edits these as one field, whose path is `hours`. */
const OPENING_HOURS_KEYS = ["hours", "open24"];

type Values = Record<string, unknown>;

interface MergeResult {
  values: Values;
  /** The fields that the two sides changed in different ways. `values` has their edited value. */
  conflictPaths: string[];
}

/** Returns the paths of the values that make up the field at `path`. */
export function getValuePaths(path: string): string[] {
  return OPENING_HOURS_KEYS.includes(path) ? OPENING_HOURS_KEYS : [path];
}

function isLocalizedText(value: unknown): value is Values {
  return isPlainObject(value) && "en" in value;
}

function hasPrefix(value: unknown, prefix: unknown[]): value is unknown[] {
  return Array.isArray(value) && isEqual(value.slice(0, prefix.length), prefix);
}

/**
 * Applies the edits that turned `base` into `edited` to `stored`. Each language of a text is a field.
 * An array is one field, unless both sides only appended items.
 */
export function mergeEdits(base: Values, edited: Values, stored: Values): MergeResult {
  const conflictPaths: string[] = [];

  function mergeField(storedValue: unknown, key: string): unknown {
    const [baseField, editedField, storedField] = [base, edited, stored].map((values) =>
      pick(values, getValuePaths(key)),
    );
    const baseValue = base[key];
    const editedValue = edited[key];
    if (isEqual(editedField, baseField) || isEqual(editedField, storedField)) return storedValue;
    if (isEqual(storedField, baseField)) return editedValue;

    if (
      isLocalizedText(baseValue) &&
      isLocalizedText(editedValue) &&
      isLocalizedText(storedValue)
    ) {
      const result = mergeEdits(baseValue, editedValue, storedValue);
      conflictPaths.push(...result.conflictPaths.map((language) => `${key}.${language}`));
      return result.values;
    }
    if (
      Array.isArray(baseValue) &&
      hasPrefix(editedValue, baseValue) &&
      hasPrefix(storedValue, baseValue)
    ) {
      return [...storedValue, ...differenceWith(editedValue, storedValue, isEqual)];
    }
    conflictPaths.push(OPENING_HOURS_KEYS.includes(key) ? "hours" : key);
    return editedValue;
  }

  const values = mapValues(stored, mergeField);
  return { values, conflictPaths: uniq(conflictPaths) };
}
