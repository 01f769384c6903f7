import { describe, expect, it } from "vitest";

import { getLocalizedText, toUpperCaseInLanguage } from "./localizedText";

describe("getLocalizedText", () => {
  it.each([
    [{ en: "London", tr: "Londra" }, "tr", "Londra"],
    [{ en: "London", tr: "" }, "tr", "London"],
    [{ en: " ", tr: "Londra" }, "en", "Londra"],
  ] as const)("reads %j in %s as %j", (text, language, expectedText) => {
    expect(getLocalizedText(text, language)).toBe(expectedText);
  });
});

describe("toUpperCaseInLanguage", () => {
  it.each([
    ["Gecikmeli", "tr", "GECİKMELİ"],
    ["Kapı", "tr", "KAPI"],
    ["Check-in", "en", "CHECK-IN"],
  ] as const)("converts %j in %s to %j", (text, language, expectedText) => {
    expect(toUpperCaseInLanguage(text, language)).toBe(expectedText);
  });
});
