import type { TNode } from "@native-html/render";

/** A cell this short, such as "27 min", counts as one word. */
const MAX_UNWRAPPED_LENGTH = 8;

interface ColumnSize {
  /** The length of the longest word, under which words would break. */
  minLength: number;
  /** The length of the longest cell, over which nothing wraps. */
  maxLength: number;
}

export function getNodeText(node: TNode): string {
  return node.type === "text" ? node.data : node.children.map(getNodeText).join("");
}

/** Returns the cells of each row under `node`, whether or not a thead or tbody holds the row. */
export function listTableRows(node: TNode): TNode[][] {
  if (node.tagName !== "tr") return node.children.flatMap(listTableRows);
  return [node.children.filter(({ tagName }) => tagName === "th" || tagName === "td")];
}

export function measureColumns(rows: TNode[][]): ColumnSize[] {
  const columnCount = Math.max(0, ...rows.map((cells) => cells.length));
  const textRows = rows.map((cells) => cells.map(getNodeText));
  return Array.from({ length: columnCount }, (_item, columnIndex) => {
    const texts = textRows.map((cells) => cells[columnIndex] ?? "");
    const words = texts.flatMap((text) =>
      text.length <= MAX_UNWRAPPED_LENGTH ? text : text.split(" "),
    );
    return {
      minLength: Math.max(...words.map((word) => word.length)),
      maxLength: Math.max(...texts.map((text) => text.length)),
    };
  });
}
