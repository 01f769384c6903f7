/** Tiptap drops a line break between two inline elements, which HTML shows as a space. */
export function toEditorHtml(articleHtml: string): string {
  return articleHtml.replaceAll("\n", " ");
}

/** Restores the structure of a stored article, which the editor's document model cannot hold. */
export function toArticleHtml(editorHtml: string): string {
  const { body } = new DOMParser().parseFromString(editorHtml, "text/html");

  for (const paragraph of body.querySelectorAll("p:empty")) paragraph.remove();
  for (const paragraph of body.querySelectorAll(":is(li, th, td) > p:only-of-type")) {
    paragraph.replaceWith(...paragraph.childNodes);
  }
  for (const table of body.querySelectorAll("table")) {
    const headerRow = table.querySelector("tr:first-child:not(:has(td))");
    if (headerRow) table.createTHead().append(headerRow);
  }
  return body.innerHTML;
}
