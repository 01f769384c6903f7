import "./rich-text.css";

import { EditorContent, useEditor } from "@tiptap/react";
import { clsx } from "clsx";
import {
  type KeyboardEvent,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
} from "react";
import { type ControllerRenderProps, useController } from "react-hook-form";

import { type ControlAttributes, Field } from "@/components/form/field";
import type { NamedFieldProps } from "@/components/form/text-fields";

import { toArticleHtml, toEditorHtml } from "./article-html";
import { EditorToolbar } from "./editor-toolbar";
import { EDITOR_EXTENSIONS } from "./extensions";
import { normalizePastedHtml } from "./pasted-html";

interface RichTextEditorProps extends ControllerRenderProps<Record<string, string>> {
  label: string;
  attributes: ControlAttributes;
}

function RichTextEditor({
  label,
  attributes,
  value,
  onChange,
  ref,
}: RichTextEditorProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const shownValueRef = useRef(value);
  const editor = useEditor({
    extensions: EDITOR_EXTENSIONS,
    content: toEditorHtml(value),
    immediatelyRender: false,
    editorProps: {
      transformPastedHTML: normalizePastedHtml,
      attributes: {
        ...attributes,
        role: "textbox",
        "aria-label": label,
        "aria-multiline": "true",
        "aria-invalid": String(attributes["aria-invalid"]),
        class: "rich-text",
      },
    },
    onUpdate(event) {
      shownValueRef.current = toArticleHtml(event.editor.getHTML());
      onChange(shownValueRef.current);
    },
  });

  useImperativeHandle(ref, () => ({ focus: () => editor?.commands.focus() }), [editor]);

  // A save or a merge can replace the form's value.
  useEffect(() => {
    if (!editor || value === shownValueRef.current) return;
    shownValueRef.current = value;
    editor.commands.setContent(toEditorHtml(value), { emitUpdate: false });
  }, [editor, value]);

  // Tab moves between the cells of a table, so the keyboard needs another way to the toolbar.
  function handleKeyDown({ key }: KeyboardEvent): void {
    if (key === "Escape") containerRef.current?.querySelector("button")?.focus();
  }

  return (
    <div
      ref={containerRef}
      className={clsx(
        "flex h-144 flex-col overflow-hidden rounded-xl border -outline-offset-1 has-[.rich-text:focus]:outline-2",
        attributes["aria-invalid"] ? "border-danger" : "border-control-border",
      )}
    >
      {editor && <EditorToolbar editor={editor} label={label} />}
      <EditorContent
        editor={editor}
        onKeyDown={handleKeyDown}
        className="min-h-0 flex-1 overflow-y-auto"
      />
    </div>
  );
}

/** The form's value changes only when the text is edited, so an untouched text is saved as it is. */
export function RichTextField({ name, ...props }: NamedFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <Field
      {...props}
      hint="Esc moves from the text to the toolbar."
      error={fieldState.error?.message}
    >
      {(attributes) => <RichTextEditor {...field} label={props.label} attributes={attributes} />}
    </Field>
  );
}
