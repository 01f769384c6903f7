import { expect, it } from "vitest";

import { sanitizeArticleHtml } from "../../src/content/article-html";
import { loadInitialContent } from "../../src/content/initial-content";

const { places, articles, cityGuideSections, cityGuideAttribution } = await loadInitialContent();
const pages = [...articles, ...cityGuideSections];

function lacksTranslation({ en, tr }) {
  return en.trim() === "" || tr.trim() === "";
}

it("has at least 30 articles", () => {
  expect(articles.length).toBeGreaterThanOrEqual(30);
});

it("has an article in each of the 11 sections", () => {
  expect(new Set(articles.map(({ section }) => section)).size).toBe(11);
});

it("features shops for the home screen", () => {
  const featuredPlaces = places.filter(({ featuredRank }) => featuredRank !== null);

  expect(featuredPlaces.map(({ type }) => type)).toContain("shop");
});

it("has every text in English and Turkish", () => {
  const texts = [
    ...places.flatMap(({ name, description }) => [name, description]),
    ...pages.flatMap(({ title, summary, body }) => [title, summary, body]),
    ...pages.flatMap(({ mapPoints }) => mapPoints.map(({ label }) => label)),
    cityGuideAttribution,
  ];

  expect(texts.filter(lacksTranslation)).toEqual([]);
});

it.each(pages)("has HTML in $id that the sanitizer only trims", ({ body }) => {
  expect([body.en, body.tr].map(sanitizeArticleHtml)).toEqual([body.en.trim(), body.tr.trim()]);
});
