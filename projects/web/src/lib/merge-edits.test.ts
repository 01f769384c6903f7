import { expect, it } from "vitest";

import { mergeEdits } from "./merge-edits";

it("keeps each side's change to different fields", () => {
  const base = { name: { en: "Cafe", tr: "Kafe" }, version: 1 };
  const edited = { name: { en: "Café", tr: "Kafe" }, version: 1 };
  const stored = { name: { en: "Cafe", tr: "Kahveci" }, version: 2 };

  expect(mergeEdits(base, edited, stored)).toEqual({
    name: { en: "Café", tr: "Kahveci" },
    version: 2,
  });
});

it("prefers the edit where both sides changed a field", () => {
  expect(mergeEdits({ floor: 1 }, { floor: null }, { floor: 3 })).toEqual({ floor: null });
});

it("does not mix the items of two arrays", () => {
  const merged = mergeEdits({ ids: ["a", "b"] }, { ids: ["b", "a"] }, { ids: ["a", "b", "c"] });

  expect(merged).toEqual({ ids: ["b", "a"] });
});

it("keeps edited hours when the other side set open24", () => {
  const base = { hours: null, open24: false };
  const edited = { hours: [{ open: "06:00", close: "22:00" }], open24: false };
  const stored = { hours: null, open24: true };

  expect(mergeEdits(base, edited, stored)).toEqual(edited);
});
