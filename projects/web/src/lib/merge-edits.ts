import { isEqual, isPlainObject, mapValues } from "es-toolkit";

type Values = Record<string, unknown>;

/**
 * Applies the edits that turned `base` into `edited` to `stored`. A field that both sides changed
 * gets the edited value. An array counts as one field.
 */
export function mergeEdits(base: Values, edited: Values, stored: Values): Values {
  return mapValues(stored, (storedValue, key) => {
    const baseValue = base[key];
    const editedValue = edited[key];
    if (isEqual(baseValue, editedValue)) return storedValue;
    if (isPlainObject(baseValue) && isPlainObject(editedValue) && isPlainObject(storedValue)) {
      return mergeEdits(baseValue, editedValue, storedValue);
    }
    return editedValue;
  });
}
