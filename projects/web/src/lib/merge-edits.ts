import { isEqual, isPlainObject, mapValues, pick } from "es-toolkit";

/** The place form edits these as one field. */
const OPENING_HOURS_KEYS = ["hours", "open24"];

type Values = Record<string, unknown>;

/**
 * Applies the edits that turned `base` into `edited` to `stored`. A field that both sides changed
 * gets the edited value. An array counts as one field.
 */
export function mergeEdits(base: Values, edited: Values, stored: Values): Values {
  return mapValues(stored, (storedValue, key) => {
    const fieldKeys = OPENING_HOURS_KEYS.includes(key) ? OPENING_HOURS_KEYS : [key];
    if (isEqual(pick(base, fieldKeys), pick(edited, fieldKeys))) return storedValue;
    const baseValue = base[key];
    const editedValue = edited[key];
    if (isPlainObject(baseValue) && isPlainObject(editedValue) && isPlainObject(storedValue)) {
      return mergeEdits(baseValue, editedValue, storedValue);
    }
    return editedValue;
  });
}
