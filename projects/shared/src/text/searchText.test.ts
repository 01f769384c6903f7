import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { listSearchTerms, normalizeSearchText } from "./searchText";

describe("normalizeSearchText", () => {
  it.each([
    ["İIıi", "iiii"],
    ["Çanakkale Şırnak Muğla", "canakkalesirnakmugla"],
    ["São Paulo", "saopaulo"],
    [" TK-1980 ", "tk1980"],
    ["Carl’s Jr.", "carlsjr"],
  ])("reduces %j to %j", (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });

  it.each(["en", "tr"])("ignores upper-casing by the rules of %s", async (locale) => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."abcçgğıioösşuüâé 19-") });

    await fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(normalizeSearchText(text.toLocaleUpperCase(locale))).toBe(normalizeSearchText(text));
      }),
      { seed: 1 },
    );
  });
});

describe("listSearchTerms", () => {
  it.each([
    ["New York", ["newyork", "york"]],
    ["SunExpress", ["sunexpress", "express"]],
    ["Ordu-Giresun", ["ordugiresun", "giresun"]],
  ])("splits %j into %j", (name, expectedTerms) => {
    expect(listSearchTerms(name)).toEqual(expectedTerms);
  });
});
