import { createHash } from "node:crypto";

import { getLocalizedText } from "@leylek/shared";
import type { PlaceImportPreview, PlaceImportResult } from "@leylek/shared/staff";

import { type AuditedChange, recordChanges } from "../audit/audit-log";
import { listChangedFields } from "../audit/changed-fields";
import { placeStore, type StoredPlace } from "../content/content-stores";
import type { StoredRecord } from "../content/record-store";
import type { Database } from "../db/database";
import { HttpError } from "../http/http-error";
import { runStaffWrite, type StaffContext } from "../staff/staff-write";
import { type PlaceWrite, planImport } from "./import-plan";
import { readPlaceSheet } from "./sheet-reader";

/** A plan depends only on the file and the places, so equal tokens mean equal plans. */
function computePreviewToken(file: Buffer, places: StoredRecord<StoredPlace>[]): string {
  return createHash("sha256").update(file).update(JSON.stringify(places)).digest("hex");
}

function toAuditedChange({ previous, current }: PlaceWrite): AuditedChange {
  return {
    action: previous ? "import_update" : "import_create",
    entityType: "place",
    entityId: current.id,
    entityLabel: getLocalizedText(current.name, "en"),
    changedFields: previous ? listChangedFields(previous, current) : [],
  };
}

export async function previewImport(database: Database, file: Buffer): Promise<PlaceImportPreview> {
  const sheet = await readPlaceSheet(file);
  const places = await placeStore.listRecords(database);
  return { ...planImport(sheet, places).preview, previewToken: computePreviewToken(file, places) };
}

/** Applies exactly what the preview with `previewToken` showed, or nothing. */
export async function applyImport(
  context: StaffContext,
  file: Buffer,
  previewToken: string,
): Promise<PlaceImportResult> {
  const sheet = await readPlaceSheet(file);
  return runStaffWrite(context, "content", async (write) => {
    const places = await placeStore.listRecords(write.transaction);
    if (computePreviewToken(file, places) !== previewToken) {
      const message =
        "The places or the file changed after the preview. Nothing was imported. Preview the file again.";
      throw new HttpError(409, "edit_conflict", message);
    }
    const { preview, writes } = planImport(sheet, places);
    const { addedCount, changedCount, unchangedCount, rejectedCount } = preview;
    if (rejectedCount > 0) {
      const message = "Nothing was imported. Correct the rejected rows and preview the file again.";
      throw new HttpError(400, "rows_rejected", message);
    }

    const contents = writes.map(({ current }) => current);
    await placeStore.upsertRecords(write.transaction, contents, write.now);
    await recordChanges(write, writes.map(toAuditedChange));
    return { addedCount, changedCount, unchangedCount };
  });
}
