import { normalizeSearchText } from "@leylek/shared";

/** Ignores case, diacritics, spaces and punctuation. A blank `search` matches everything. */
export function isSearchMatch(search: string, texts: (string | null)[]): boolean {
  if (search.trim() === "") return true;
  const searchText = normalizeSearchText(search);
  // Text in another script normalizes to "", which every text would contain.
  return (
    searchText !== "" && texts.some((text) => normalizeSearchText(text ?? "").includes(searchText))
  );
}
