import { isEqual, isPlainObject } from "es-toolkit";

/** Returns the fields as the forms name them. Each language of a text is a field of its own. */
function listFields(content: object): [string, unknown][] {
  return Object.entries(content).flatMap(([key, value]): [string, unknown][] => {
    if (key === "updatedAt") return [];
    if (key === "photoKeys") return [["photos", value]];
    if (!isPlainObject(value) || !("en" in value)) return [[key, value]];
    return Object.entries(value).map(([language, text]) => [`${key}.${language}`, text]);
  });
}

export function listChangedFields<Content extends object>(
  previous: Content,
  current: Content,
): string[] {
  const previousValues = new Map(listFields(previous));
  return listFields(current)
    .filter(([field, value]) => !isEqual(previousValues.get(field), value))
    .map(([field]) => field)
    .sort();
}
