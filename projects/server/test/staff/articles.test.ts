import { staffArticleListSchema, staffCityGuideSchema } from "@leylek/shared/staff";
import { beforeEach, describe, expect, it } from "vitest";

import { buildArticleInput } from "../support/staff-inputs";
import { setUpStaffServer } from "../support/staff-server";

const { server, requestJson, requestError, getPublicEtag } = await setUpStaffServer();
beforeEach(() => server.clock.setNow("2027-01-09T13:52:00+03:00"));

const createArticle = (overrides) => requestJson("POST", "/articles", buildArticleInput(overrides));
const saveArticle = (article, changes) =>
  requestJson("PUT", `/articles/${article.id}`, { ...article, ...changes });

async function findPublicArticle(id) {
  return (await server.getJson("/articles")).articles.find((article) => article.id === id);
}

describe("an article", () => {
  it("stays the same when it is saved as it was loaded", async () => {
    const { articles } = staffArticleListSchema.parse(await requestJson("GET", "/articles"));
    const previousEtag = await getPublicEtag("/articles");

    for (const article of articles) await saveArticle(article);

    expect(await getPublicEtag("/articles")).toBe(previousEtag);
  });

  it.each([
    ["<p>Fare</p><script>x()</script>", "<p>Fare</p>"],
    ['<p onclick="x()">Fare<img src=x onerror="x()"></p>', "<p>Fare</p>"],
    ['<p><a href="javascript:x()">Fare</a></p>', "<p>Fare</p>"],
    ['<p><a href="tel:112">Call</a></p>', '<p><a href="tel:112">Call</a></p>'],
    ["<p></p>", ""],
  ])("with the body %s is served as %j", async (html, expectedHtml) => {
    const { id } = await createArticle({ body: { en: "<p>Text</p>", tr: html } });

    expect((await findPublicArticle(id)).body.tr).toBe(expectedHtml);
  });

  it.each([
    ["body.en", { body: { en: "<script>x()</script>", tr: "" } }],
    ["mapPoints.0.lat", { mapPoints: [{ lat: 91, lng: 28.7, label: { en: "Taxi", tr: "" } }] }],
    ["mapPoints.0.lat", { mapPoints: [{ lat: 28.98, lng: 28.7, label: { en: "Taxi", tr: "" } }] }],
    ["mapPoints.0.lng", { mapPoints: [{ lat: 41, lng: 41.03, label: { en: "Taxi", tr: "" } }] }],
    ["mapPoints.0.label.en", { mapPoints: [{ lat: 41, lng: 28, label: { en: "", tr: "" } }] }],
  ])("is refused with an invalid %s", async (expectedField, overrides) => {
    const { fieldErrors } = await requestError("POST", "/articles", buildArticleInput(overrides));

    expect(Object.keys(fieldErrors)).toEqual([expectedField]);
  });

  it("is served with its saved map points", async () => {
    const mapPoints = [{ lat: 41.2578, lng: 28.7433, label: { en: "Taxi", tr: "Taksi" } }];

    const { id } = await saveArticle(await createArticle(), { mapPoints });

    expect((await findPublicArticle(id)).mapPoints).toEqual(mapPoints);
  });

  it.each([
    [{ body: { en: "<p>New fare</p>", tr: "" } }, "2027-07-01T09:00:00+03:00"],
    [{ sortOrder: 5 }, "2027-01-09T13:52:00+03:00"],
  ])("after the change %j is dated %s", async (changes, expectedTime) => {
    const article = await createArticle();
    server.clock.setNow("2027-07-01T09:00:00+03:00");

    await saveArticle(article, changes);

    expect((await findPublicArticle(article.id)).updatedAt).toBe(expectedTime);
  });

  it("can be hidden from travellers", async () => {
    const { id } = await saveArticle(await createArticle(), { isHidden: true });

    expect(await findPublicArticle(id)).toBeUndefined();
  });

  it("is not saved over a newer version", async () => {
    const article = await createArticle();
    await saveArticle(article, { sortOrder: 5 });

    expect((await requestError("PUT", `/articles/${article.id}`, article)).status).toBe(409);
  });
});

describe("the city guide", () => {
  const readCityGuide = async () =>
    staffCityGuideSchema.parse(await requestJson("GET", "/city-guide"));

  it("serves a saved section without its script", async () => {
    const [section] = (await readCityGuide()).sections;
    const body = { en: "<p>Galata</p><script>x()</script>", tr: "" };

    await requestJson("PUT", "/city-guide/sections/see", { ...section, body });

    expect((await server.getJson("/cityguide")).sections[0].body.en).toBe("<p>Galata</p>");
  });

  it("serves a saved attribution", async () => {
    const { version } = (await readCityGuide()).attribution;
    const text = { en: "By Leylek", tr: "Leylek tarafından" };

    await requestJson("PUT", "/city-guide/attribution", { text, version });

    expect((await server.getJson("/cityguide")).attribution).toEqual(text);
  });
});
