import { type Editor, useEditorState } from "@tiptap/react";
import { LinkIcon, Table } from "lucide-react";
import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/ui/button";

import { FORMAT_COMMANDS, TABLE_COMMANDS } from "./editor-commands";
import { LinkPanel } from "./link-panel";

export function EditorToolbar({ editor, label }: { editor: Editor; label: string }): ReactElement {
  const [isLinkPanelOpen, setIsLinkPanelOpen] = useState(false);
  const { activeStates, isInLink, isInTable } = useEditorState({
    editor,
    selector: () => ({
      activeStates: FORMAT_COMMANDS.map(({ isActive }) => isActive?.(editor)),
      isInLink: editor.isActive("link"),
      isInTable: editor.isActive("table"),
    }),
  });

  return (
    <div role="group" aria-label={`Format ${label}`} className="contents">
      <div className="flex flex-wrap gap-0.5 border-b bg-surface-variant/60 p-1.5">
        {FORMAT_COMMANDS.map(({ label, icon, applyTo }, index) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            aria-pressed={activeStates[index]}
            onClick={() => applyTo(editor.chain().focus()).run()}
          />
        ))}
        <IconButton
          icon={LinkIcon}
          label="Link"
          aria-pressed={isInLink}
          aria-expanded={isLinkPanelOpen}
          onClick={() => setIsLinkPanelOpen(!isLinkPanelOpen)}
        />
        <IconButton
          icon={Table}
          label="Insert table"
          disabled={isInTable}
          onClick={() => editor.chain().focus().insertTable({ rows: 3, cols: 2 }).run()}
        />
      </div>
      {isLinkPanelOpen && <LinkPanel editor={editor} onClose={() => setIsLinkPanelOpen(false)} />}
      {/* Below the text, so that clicking into a table does not move the table. */}
      {isInTable && (
        <div className="order-last flex flex-wrap border-t bg-surface-variant/60 p-1.5">
          {TABLE_COMMANDS.map(({ label, applyTo }) => (
            <button
              key={label}
              type="button"
              onClick={() => applyTo(editor.chain().focus()).run()}
              className="min-h-9 rounded-[0.625rem] px-2.5 text-detail font-bold hover:bg-primary/8"
            >
              {label}
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
