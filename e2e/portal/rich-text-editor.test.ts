import { expect } from "@playwright/test";

import { findArticle, getEditor, SCRIPT_TEXT, startNewArticle } from "./support/article-form";
import { getAlertElement, saveForm } from "./support/page-actions";
import { staffTest as test } from "./support/portal-test";

function getFormatButton(page, name) {
  return page
    .getByRole("group", { name: "Format Text (English)" })
    .getByRole("button", { name, exact: true });
}

function pasteHtml(page, html) {
  return getEditor(page).evaluate((editor, pastedHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData("text/html", pastedHtml);
    editor.dispatchEvent(new ClipboardEvent("paste", { clipboardData }));
  }, html);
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

test("Escape moves the focus from the text to the toolbar", async ({ page }) => {
  await startNewArticle(page, "Keyboard article");

  await page.keyboard.press("Escape");

  await expect(getFormatButton(page, "Undo")).toBeFocused();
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

  await expect(getAlertElement(page)).toHaveText(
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
