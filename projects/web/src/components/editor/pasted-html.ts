import { range } from "es-toolkit";

function listItemNumbers(list: HTMLOListElement, items: HTMLLIElement[]): number[] {
  const itemNumbers: number[] = [];
  for (const item of items) {
    const previousNumber = itemNumbers.at(-1) ?? list.start - 1;
    itemNumbers.push(item.hasAttribute("value") ? item.value : previousNumber + 1);
  }
  return itemNumbers;
}

/** The app counts every list from 1, so any other list becomes paragraphs with numbers as text. */
function preserveItemNumbers(list: HTMLOListElement): void {
  const items = [...list.querySelectorAll<HTMLLIElement>(":scope > li")];
  const itemNumbers = listItemNumbers(list, items);
  if (itemNumbers.every((itemNumber, index) => itemNumber === index + 1)) return;

  for (const [index, item] of items.entries()) {
    (item.querySelector(":scope > p:first-child") ?? item).prepend(`${itemNumbers[index]}. `);
    const block = list.ownerDocument.createElement("div");
    block.append(...item.childNodes);
    item.replaceWith(block);
  }
  list.replaceWith(...list.childNodes);
}

/** The app has no merged cells, so each row and column that a cell spans gets a copy of it. */
function splitMergedCells(table: HTMLTableElement): void {
  const grid = [...table.rows].map((row) => ({ row, cells: [] as (Node | undefined)[] }));

  for (const [rowIndex, { row, cells }] of grid.entries()) {
    let columnIndex = 0;
    for (const cell of row.cells) {
      while (cells[columnIndex]) columnIndex += 1;
      // A rowSpan of 0 spans all remaining rows.
      for (const spannedRow of grid.slice(rowIndex, rowIndex + (cell.rowSpan || grid.length))) {
        for (const offset of range(cell.colSpan)) {
          spannedRow.cells[columnIndex + offset] = cell.cloneNode(true);
        }
      }
    }
    row.replaceChildren(...Array.from(cells, (cell) => cell ?? row.insertCell()));
  }
}

/** Rewrites the lists and tables whose meaning depends on attributes that the server drops. */
export function normalizePastedHtml(html: string): string {
  const { documentElement } = new DOMParser().parseFromString(html, "text/html");
  documentElement.querySelectorAll("ol").forEach(preserveItemNumbers);
  // Innermost first, since an outer table's cells are replaced with copies.
  [...documentElement.querySelectorAll("table")].reverse().forEach(splitMergedCells);
  return documentElement.outerHTML;
}
