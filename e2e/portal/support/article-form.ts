import { openForm } from "./page-actions";

export const SCRIPT_TEXT = "<script>alert(1)</script>";

export function getEditor(page) {
  return page.getByRole("textbox", { name: "Text (English)" });
}

export function findArticle({ articles }, title) {
  return articles.find((article) => article.title.en === title);
}

export async function startNewArticle(page, title) {
  await openForm(page, "/portal/articles/new");
  await page.getByLabel("Section").selectOption("Facilities");
  await page.getByLabel("Title (English)").fill(title);
  await getEditor(page).click();
}
