import { expect, it } from "vitest";

import { mergeEdits } from "./merge-edits";

it("keeps each side's change to different fields", () => {
  const base = { name: { en: "Cafe", tr: "Kafe" }, version: 1 };
  const edited = { name: { en: "Café", tr: "Kafe" }, version: 1 };
  const stored = { name: { en: "Cafe", tr: "Kahveci" }, version: 2 };

  expect(mergeEdits(base, edited, stored)).toEqual({
    values: { name: { en: "Café", tr: "Kahveci" }, version: 2 },
    conflictPaths: [],
  });
});

it("keeps the items that each side appended", () => {
  expect(mergeEdits({ ids: ["a"] }, { ids: ["a", "b"] }, { ids: ["a", "c"] })).toEqual({
    values: { ids: ["a", "c", "b"] },
    conflictPaths: [],
  });
});

it("reports no conflict where both sides made the same change", () => {
  expect(mergeEdits({ floor: 1 }, { floor: 3 }, { floor: 3 }).conflictPaths).toEqual([]);
});

it.each([
  ["floor", { floor: 1 }, { floor: null }, { floor: 3 }],
  ["body.en", { body: { en: "10, 20" } }, { body: { en: "15, 20" } }, { body: { en: "10, 25" } }],
  ["ids", { ids: ["a", "b"] }, { ids: ["b", "a"] }, { ids: ["a", "b", "c"] }],
  [
    "position",
    { position: { x: 0, y: 0 } },
    { position: { x: 9, y: 0 } },
    { position: { x: 0, y: 9 } },
  ],
  [
    "hours",
    { hours: null, open24: false },
    { hours: [{ open: "06:00", close: "22:00" }], open24: false },
    { hours: null, open24: true },
  ],
])("reports a conflict at %s and keeps the edit", (expectedPath, base, edited, stored) => {
  expect(mergeEdits(base, edited, stored)).toEqual({
    values: edited,
    conflictPaths: [expectedPath],
  });
});
