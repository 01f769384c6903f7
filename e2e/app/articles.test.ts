import { buildArticle } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { loadInitialContent } from "@leylek/server/content/initial-content";
import { expect } from "@playwright/test";

import { test as appTest } from "../support/app-test";

const test = appTest.extend({
  async openArticle({ openPreview }, use) {
    const server = await startFixtureServer();
    await use(async (html) => {
      server.setData({ articles: [buildArticle({ body: { en: html, tr: "" } })] });
      await openPreview({ apiUrl: server.url, path: "/articles/metro" });
    });
    await server.stop();
  },
});

test.use({ viewport: { width: 320, height: 568 } });

async function listInitialTables() {
  const { articles, cityGuideSections } = await loadInitialContent();
  return [...articles, ...cityGuideSections]
    .flatMap(({ body }) => [body.en, body.tr])
    .flatMap((html) => html.match(/<table>.*?<\/table>/gs) ?? []);
}

/** Runs in the page. Returns the words that span two lines or pass the right edge. */
function listBrokenWords(root) {
  const textNodes = [...root.querySelectorAll("*")]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE);
  return textNodes.flatMap((node) =>
    [...node.data.matchAll(/[\p{L}\d]+/gu)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const isBroken =
        range.getClientRects().length > 1 ||
        range.getBoundingClientRect().right > root.getBoundingClientRect().right;
      return isBroken ? [word] : [];
    }),
  );
}

test("fits every initial table on a small phone without breaking a word", async ({
  page,
  openArticle,
}) => {
  await openArticle((await listInitialTables()).join(""));
  const body = page.getByTestId("body");
  await expect(body).toContainText("Gayrettepe");

  expect(await body.evaluate(listBrokenWords)).toEqual([]);
});

test("keeps Back and the title in view at the end of an article", async ({ page, openArticle }) => {
  await openArticle("<p>Trains leave every 20 minutes.</p>".repeat(40));

  await page.getByText(/^Last updated/).scrollIntoViewIfNeeded();

  await expect(page.getByRole("heading", { name: "M11 metro" })).not.toBeInViewport();
  await expect(page.getByText("M11 metro").first()).toBeInViewport();
  await expect(page.getByRole("button", { name: "Back" })).toBeInViewport();
});
