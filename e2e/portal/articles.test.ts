import { expect } from "@playwright/test";

import { findArticle, getEditor, SCRIPT_TEXT, startNewArticle } from "./support/article-form";
import { getSaveButton, openForm, saveForm } from "./support/page-actions";
import { staffTest as test } from "./support/portal-test";

/** Removes the white space that HTML does not render. */
function normalizeHtml(html) {
  return html.replace(/\s+/g, " ").replace(/ ?(<\/?(?!a\b|em\b|strong\b)\w+>) ?/g, "$1");
}

for (const articleId of ["metro-m11", "passenger-rights"]) {
  test(`editing ${articleId} keeps the rest of its structure`, async ({ page, readPublicApi }) => {
    const { articles, etag } = await readPublicApi("/articles");
    const { title, body } = articles.find(({ id }) => id === articleId);
    await openForm(page, `/portal/articles/${articleId}/edit`);

    await getEditor(page).pressSequentially("New. ");
    await saveForm(page);

    const articleList = await readPublicApi("/articles");
    expect(articleList.etag).not.toBe(etag);
    expect(normalizeHtml(findArticle(articleList, title.en).body.en)).toBe(
      normalizeHtml(body.en).replace("<p>", "<p>New. "),
    );
  });
}

test("a new article accepts no text while it is saving", async ({ page }) => {
  await startNewArticle(page, "Pending article");
  await page.keyboard.type("Fares");
  // The handler never answers, so the save stays pending.
  await page.route("**/portal/articles/new", () => {});
  await getSaveButton(page).click();
  await expect(getSaveButton(page)).toHaveAttribute("aria-disabled", "true");
  const editor = page.locator(".rich-text").first();

  await editor.click({ force: true });
  await page.keyboard.type("rise");

  await expect(editor).toHaveText("Fares");
});

test("moves the chosen map point on the diagram", async ({ page }) => {
  await openForm(page, "/portal/articles/new");
  await page.getByRole("button", { name: "Add a map point" }).click();
  await page.getByRole("button", { name: "Move point 1 on the diagram" }).click();

  await page.getByRole("application").press("Shift+ArrowUp");

  await expect(page.getByLabel("Latitude")).toHaveValue("41.26155");
});

test("script typed in a title or a text stays text", async ({ page }) => {
  await startNewArticle(page, SCRIPT_TEXT);
  await page.keyboard.type(SCRIPT_TEXT);
  await saveForm(page);
  await page.waitForURL(/edit$/);

  await page.reload();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText(SCRIPT_TEXT);
  await expect(getEditor(page)).toHaveText(SCRIPT_TEXT);
});
