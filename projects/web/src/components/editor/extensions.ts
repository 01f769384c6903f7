import { OrderedList } from "@tiptap/extension-list";
import { Table, TableCell, TableHeader, TableRow } from "@tiptap/extension-table";
import { StarterKit } from "@tiptap/starter-kit";

import { parseLinkAddress } from "./link-address";

// The server drops colspan and rowspan, so the editor must not hold them either.
const UNMERGED_CELL = {
  addAttributes: () => ({
    colspan: { default: 1, rendered: false, parseHTML: () => 1 },
    rowspan: { default: 1, rendered: false, parseHTML: () => 1 },
  }),
};

/** The nodes and marks of ARTICLE_HTML_TAGS, and no others. */
export const EDITOR_EXTENSIONS = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    horizontalRule: false,
    orderedList: false,
    strike: false,
    underline: false,
    // It would change a document that ends in a list or a table as soon as it has the focus.
    trailingNode: false,
    heading: { levels: [2, 3] },
    link: {
      openOnClick: false,
      defaultProtocol: "https",
      HTMLAttributes: { target: null, rel: null },
      isAllowedUri: (address) => parseLinkAddress(address) !== null,
    },
  }),
  // Turkish writes an ordinal as "2.", so neither typed nor pasted plain text may become a list.
  OrderedList.extend({
    addAttributes: () => ({}),
    addInputRules: () => [],
    addProseMirrorPlugins: () => [],
  }),
  Table.extend({
    renderHTML: () => ["table", ["tbody", 0]],
    addKeyboardShortcuts() {
      // By default Tab in the last cell adds a row, so the keyboard focus could never move on.
      return { ...this.parent?.(), Tab: () => this.editor.commands.goToNextCell() };
    },
  }),
  TableRow,
  TableHeader.extend(UNMERGED_CELL),
  TableCell.extend(UNMERGED_CELL),
];
