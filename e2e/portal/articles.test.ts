import { expect } from "@playwright/test";

import { getAlert, getSaveButton, openForm, saveForm } from "./support/page-actions";
import { staffTest as test } from "./support/portal-test";

const SCRIPT_TEXT = "<script>alert(1)</script>";

/** Removes the white space that HTML does not render. */
function normalizeHtml(html) {
  return html.replace(/\s+/g, " ").replace(/ ?(<\/?(?!a\b|em\b|strong\b)\w+>) ?/g, "$1");
}

function getEditor(page) {
  return page.getByRole("textbox", { name: "Text (English)" });
}

function getFormatButton(page, name) {
  return page
    .getByRole("group", { name: "Format Text (English)" })
    .getByRole("button", { name, exact: true });
}

function findArticle({ articles }, title) {
  return articles.find((article) => article.title.en === title);
}

async function startNewArticle(page, title) {
  await openForm(page, "/portal/articles/new");
  await page.getByLabel("Section").selectOption("Facilities");
  await page.getByLabel("Title (English)").fill(title);
  await getEditor(page).click();
}

function pasteHtml(page, html) {
  return getEditor(page).evaluate((editor, pastedHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData("text/html", pastedHtml);
    editor.dispatchEvent(new ClipboardEvent("paste", { clipboardData }));
  }, html);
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

test("an inserted table has a header row", async ({ page, readPublicApi }) => {
  await startNewArticle(page, "Table article");

  await getFormatButton(page, "Insert table").click();
  await expect(getEditor(page)).toBeFocused();
  await page.keyboard.type("Line");
  await page.keyboard.press("Tab");
  await page.keyboard.type("Fare");
  await saveForm(page);

  expect(findArticle(await readPublicApi("/articles"), "Table article").body.en).toContain(
    "<table><thead><tr><th>Line</th><th>Fare</th></tr></thead><tbody>",
  );
});

test("a line that starts with an ordinal is saved as typed", async ({ page, readPublicApi }) => {
  await startNewArticle(page, "Ordinal article");

  await page.keyboard.type("2. katta, F7 yanında.");
  await saveForm(page);

  expect(findArticle(await readPublicApi("/articles"), "Ordinal article").body.en).toBe(
    "<p>2. katta, F7 yanında.</p>",
  );
});

const PASTE_CASES = [
  {
    title: "a pasted list that starts at 1 stays a list",
    html: "<ol><li>Exit</li><li>Lift</li></ol>",
    expectedHtml: "<ol><li>Exit</li><li>Lift</li></ol>",
  },
  {
    title: "a pasted list that starts at 3 keeps its numbers",
    html: '<ol start="3"><li>Exit</li><li>Lift</li><li value="7"><p>Gate</p></li></ol>',
    expectedHtml: "<p>3. Exit</p><p>4. Lift</p><p>7. Gate</p>",
  },
  {
    title: "a pasted table with merged cells keeps its columns",
    html: '<table><tr><td rowspan="2">Bus</td><td colspan="2">275</td></tr><tr><td>300</td><td>150</td></tr></table>',
    expectedHtml:
      "<table><tbody><tr><td>Bus</td><td>275</td><td>275</td></tr><tr><td>Bus</td><td>300</td><td>150</td></tr></tbody></table>",
  },
];

for (const { title, html, expectedHtml } of PASTE_CASES) {
  test(title, async ({ page, readPublicApi }) => {
    await startNewArticle(page, title);

    await pasteHtml(page, html);
    await saveForm(page);

    expect(findArticle(await readPublicApi("/articles"), title).body.en).toBe(expectedHtml);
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

test("a conflict in the text shows the line that the other editor changed", async ({
  page,
  context,
}) => {
  const otherPage = await context.newPage();
  await openForm(page, "/portal/city-guide/see/edit");
  await openForm(otherPage, "/portal/city-guide/see/edit");
  await getEditor(otherPage).pressSequentially("Theirs. ");
  await saveForm(otherPage);
  await getEditor(page).pressSequentially("Mine. ");
  await getSaveButton(page).click();

  await page.getByRole("button", { name: "Merge changes" }).click();

  const conflict = page.getByRole("group", { name: "Their change to Text (EN)" });
  await expect(conflict.getByRole("insertion")).toHaveText([/^Theirs\. /]);
  await expect(getSaveButton(page)).toBeDisabled();
});

test("Escape moves the focus from the text to the toolbar", async ({ page }) => {
  await startNewArticle(page, "Keyboard article");

  await page.keyboard.press("Escape");

  await expect(getFormatButton(page, "Undo")).toBeFocused();
});

test("moves the chosen map point on the diagram", async ({ page }) => {
  await openForm(page, "/portal/articles/new");
  await page.getByRole("button", { name: "Add a map point" }).click();
  await page.getByRole("button", { name: "Move point 1 on the diagram" }).click();

  await page.getByRole("application").press("Shift+ArrowUp");

  await expect(page.getByLabel("Latitude")).toHaveValue("41.26155");
});

test("links the selected text to an address typed without a scheme", async ({
  page,
  readPublicApi,
}) => {
  await startNewArticle(page, "Link article");
  await page.keyboard.type("Fares");
  await page.keyboard.press("ControlOrMeta+A");

  await getFormatButton(page, "Link").click();
  await page.getByLabel("Link address").fill("example.com/fares");
  await page.keyboard.press("Enter");
  await saveForm(page);

  expect(findArticle(await readPublicApi("/articles"), "Link article").body.en).toBe(
    '<p><a href="https://example.com/fares">Fares</a></p>',
  );
});

test("refuses a script as a link", async ({ page }) => {
  await startNewArticle(page, "Script link article");

  await getFormatButton(page, "Link").click();
  await page.getByLabel("Link address").fill("javascript:alert(1)");
  await page.keyboard.press("Enter");

  await expect(getAlert(page)).toHaveText(
    "Enter a web address, an email address or a phone number.",
  );
});

test("pasted HTML keeps only the tags that the app renders", async ({ page }) => {
  await startNewArticle(page, "Pasted article");

  await pasteHtml(
    page,
    `<p><b>Bold</b> <u>plain</u> <a href="javascript:alert(1)">link</a><img src="/x" onerror="alert(1)"></p>${SCRIPT_TEXT}`,
  );

  await expect(getEditor(page)).toHaveJSProperty(
    "innerHTML",
    "<p><strong>Bold</strong> plain link</p>",
  );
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

test("serves a map point added to the city guide", async ({ page, readPublicApi }) => {
  await openForm(page, "/portal/city-guide/see/edit");

  await page.getByRole("button", { name: "Add a map point" }).click();
  const point = page.getByRole("group", { name: /^Point / }).last();
  await point.getByLabel("Label (English)").fill("Galata Bridge");
  await point.getByLabel("Latitude").clear();
  await point.getByLabel("Latitude").pressSequentially("41,0201");
  await point.getByLabel("Longitude").fill("28.9731");
  await saveForm(page);

  const { sections } = await readPublicApi("/cityguide");
  expect(sections.find(({ id }) => id === "see").mapPoints).toContainEqual({
    lat: 41.0201,
    lng: 28.9731,
    label: { en: "Galata Bridge", tr: "" },
  });
});

test("serves an edited attribution of the city guide", async ({ page, readPublicApi }) => {
  await openForm(page, "/portal/city-guide");

  await page.getByLabel("Attribution (English)").fill("Written for Leylek.");
  await saveForm(page);

  expect((await readPublicApi("/cityguide")).attribution.en).toBe("Written for Leylek.");
});
