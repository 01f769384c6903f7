import type { PageInput } from "@leylek/shared/staff";
import { difference } from "es-toolkit";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { getMediaPath } from "@/components/ui/media-image";
import { formatFieldPath } from "@/lib/field-labels";
import { formatFieldLines } from "@/lib/field-lines";

/** A field that both the user and another editor changed. */
export interface Conflict {
  path: string;
  /** The record before and after the other editor's save. */
  baseRecord: FieldValues;
  storedRecord: FieldValues;
}

export type ConflictChoice = "stored" | "edited";

function listFileNames({ path, storedRecord }: Conflict): string[] {
  if (path === "photos") return (storedRecord as PageInput).photos.map(({ fileName }) => fileName);
  return path.endsWith("FileName") ? [String(storedRecord[path])] : [];
}

interface FieldConflictProps {
  conflict: Conflict;
  namesById: Record<string, string> | undefined;
  onResolve: (choice: ConflictChoice) => void;
}

/** Shows only the lines that the other editor changed, so that one fare stands out in a long text. */
export function FieldConflict({
  conflict,
  namesById,
  onResolve,
}: FieldConflictProps): ReactElement {
  const { path, baseRecord, storedRecord } = conflict;
  const title = `Their change to ${formatFieldPath(path)}`;
  const fileNames = listFileNames(conflict);
  const baseLines = formatFieldLines(baseRecord, path, namesById);
  const storedLines = formatFieldLines(storedRecord, path, namesById);
  const removedLines = difference(baseLines, storedLines);
  const addedLines = difference(storedLines, baseLines);
  const hasVisibleChange = [...fileNames, ...removedLines, ...addedLines].length > 0;

  return (
    <div
      role="group"
      aria-label={title}
      className="flex flex-wrap items-start gap-2 rounded-xl border p-3 text-sm"
    >
      <div className="min-w-48 flex-1 space-y-1 wrap-anywhere">
        <h3 className="font-bold">{title}</h3>
        <div className="flex flex-wrap gap-2 empty:hidden">
          {fileNames.map((fileName, index) => (
            <img
              key={fileName}
              src={getMediaPath(fileName)}
              alt={`Their image ${index + 1}`}
              className="h-14 rounded-lg border"
            />
          ))}
        </div>
        {removedLines.map((line, index) => (
          <del key={index} className="block text-secondary">
            {line}
          </del>
        ))}
        {addedLines.map((line, index) => (
          <ins key={index} className="block font-medium no-underline">
            {line}
          </ins>
        ))}
        {!hasVisibleChange && <p>They changed only the formatting, a link or the order.</p>}
      </div>
      <Button onClick={() => onResolve("stored")}>Use theirs</Button>
      <Button onClick={() => onResolve("edited")}>Keep mine</Button>
    </div>
  );
}
