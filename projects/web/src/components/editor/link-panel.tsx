import type { Editor } from "@tiptap/react";
import { type KeyboardEvent, type ReactElement, useState } from "react";

import { Field } from "@/components/form/field";
import { Button } from "@/components/ui/button";

import { parseLinkAddress } from "./link-address";

interface LinkPanelProps {
  editor: Editor;
  onClose: () => void;
}

export function LinkPanel({ editor, onClose }: LinkPanelProps): ReactElement {
  const [address, setAddress] = useState(String(editor.getAttributes("link").href ?? ""));
  const [error, setError] = useState<string>();

  function applyLink(): void {
    const href = parseLinkAddress(address);
    if (!href) {
      setError("Enter a web address, an email address or a phone number.");
      return;
    }
    if (editor.state.selection.empty && !editor.isActive("link")) {
      const marks = [{ type: "link", attrs: { href } }];
      editor.chain().focus().insertContent({ type: "text", text: address.trim(), marks }).run();
    } else {
      editor.chain().focus().extendMarkRange("link").setLink({ href }).run();
    }
    onClose();
  }

  function removeLink(): void {
    editor.chain().focus().unsetLink().run();
    onClose();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === "Enter") {
      // Enter would submit the form around the editor.
      event.preventDefault();
      applyLink();
    } else if (event.key === "Escape") {
      editor.commands.focus();
      onClose();
    }
  }

  return (
    <div className="grid grid-flow-col grid-cols-[1fr] items-start gap-2 border-b p-2 text-sm">
      <Field label="Link address" isLabelHidden error={error}>
        {(attributes) => (
          <input
            {...attributes}
            autoFocus
            placeholder="Web address, email or phone number"
            value={address}
            onChange={(event) => setAddress(event.target.value)}
            onKeyDown={handleKeyDown}
            className="control"
          />
        )}
      </Field>
      <Button onClick={applyLink}>Apply</Button>
      {editor.isActive("link") && (
        <Button variant="danger" onClick={removeLink}>
          Remove
        </Button>
      )}
    </div>
  );
}
