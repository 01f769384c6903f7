import type { ChainedCommands, Editor } from "@tiptap/react";
import {
  Bold,
  Heading2,
  Heading3,
  Italic,
  List,
  ListOrdered,
  type LucideIcon,
  Redo2,
  TextQuote,
  Undo2,
} from "lucide-react";

interface EditorCommand {
  label: string;
  applyTo: (chain: ChainedCommands) => ChainedCommands;
}

interface FormatCommand extends EditorCommand {
  icon: LucideIcon;
  isActive?: (editor: Editor) => boolean;
}

export const FORMAT_COMMANDS: FormatCommand[] = [
  { label: "Undo", icon: Undo2, applyTo: (chain) => chain.undo() },
  { label: "Redo", icon: Redo2, applyTo: (chain) => chain.redo() },
  {
    label: "Heading",
    icon: Heading2,
    applyTo: (chain) => chain.toggleHeading({ level: 2 }),
    isActive: (editor) => editor.isActive("heading", { level: 2 }),
  },
  {
    label: "Subheading",
    icon: Heading3,
    applyTo: (chain) => chain.toggleHeading({ level: 3 }),
    isActive: (editor) => editor.isActive("heading", { level: 3 }),
  },
  {
    label: "Bold",
    icon: Bold,
    applyTo: (chain) => chain.toggleBold(),
    isActive: (editor) => editor.isActive("bold"),
  },
  {
    label: "Italic",
    icon: Italic,
    applyTo: (chain) => chain.toggleItalic(),
    isActive: (editor) => editor.isActive("italic"),
  },
  {
    label: "Bulleted list",
    icon: List,
    applyTo: (chain) => chain.toggleBulletList(),
    isActive: (editor) => editor.isActive("bulletList"),
  },
  {
    label: "Numbered list",
    icon: ListOrdered,
    applyTo: (chain) => chain.toggleOrderedList(),
    isActive: (editor) => editor.isActive("orderedList"),
  },
  {
    label: "Note",
    icon: TextQuote,
    applyTo: (chain) => chain.toggleBlockquote(),
    isActive: (editor) => editor.isActive("blockquote"),
  },
];

export const TABLE_COMMANDS: EditorCommand[] = [
  { label: "Add row", applyTo: (chain) => chain.addRowAfter() },
  { label: "Add column", applyTo: (chain) => chain.addColumnAfter() },
  { label: "Delete row", applyTo: (chain) => chain.deleteRow() },
  { label: "Delete column", applyTo: (chain) => chain.deleteColumn() },
  { label: "Delete table", applyTo: (chain) => chain.deleteTable() },
];
