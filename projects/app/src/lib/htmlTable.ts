import type { TNode } from "@native-html/render";

import { joinLabelParts } from "./joinText";

/** A cell this short, such as "27 min", counts as one word. */
const MAX_UNWRAPPED_LENGTH = 8;

/** Widths in em. */
interface ColumnSize {
  /** The width of the longest word, under which words would break. */
  minWidth: number;
  /** The width of the longest cell, over which nothing wraps. */
  maxWidth: number;
}

/** Returns the text of `node` on one line, with a space for each line break and between blocks. */
export function getNodeText(node: TNode): string {
  if (node.tagName === "br") return " ";
  if (node.type === "text") return node.data;
  return node.children.map(getNodeText).join(node.type === "block" ? " " : "");
}

/** Returns the cells of each row under `node`, whether or not a thead or tbody holds the row. */
export function listTableRows(node: TNode): TNode[][] {
  if (node.tagName !== "tr") return node.children.flatMap(listTableRows);
  return [node.children.filter(({ tagName }) => tagName === "th" || tagName === "td")];
}

function hasLink(node: TNode): boolean {
  return node.tagName === "a" || node.children.some(hasLink);
}

/** Names each cell after its column. A row with a link gets no label, which would hide the link. */
export function formatRowLabel(cells: TNode[], columnNames: string[]): string | undefined {
  if (cells.some(hasLink)) return undefined;
  return joinLabelParts(...cells.flatMap((cell, index) => [columnNames[index], getNodeText(cell)]));
}

/** In em of Inter Bold. React Native cannot measure text before it is laid out. */
function estimateCharacterWidth(character: string): number {
  if ("ijlıIİ.,:' ".includes(character)) return 0.3;
  if ("frt()".includes(character)) return 0.42;
  if ("mwMW%".includes(character)) return 1;
  return character === character.toLowerCase() ? 0.64 : 0.74;
}

function estimateTextWidth(text: string): number {
  return Array.from(text, estimateCharacterWidth).reduce((sum, width) => sum + width, 0);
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
      minWidth: Math.max(...words.map(estimateTextWidth)),
      maxWidth: Math.max(...texts.map(estimateTextWidth)),
    };
  });
}
