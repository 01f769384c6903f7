import type { AuditEntry } from "@leylek/shared/staff";

import { recordChanges } from "../audit/audit-log";
import { listChangedFields } from "../audit/changed-fields";
import type { RecordStore, StoredRecord } from "../content/record-store";
import type { Database } from "../db/database";
import { HttpError } from "../http/http-error";
import { createConflictError } from "./edit-conflict";
import type { StaffWrite } from "./staff-write";

interface RecordEditorOptions<Content> {
  store: RecordStore<Content>;
  entityType: AuditEntry["entityType"];
  /** What messages call a record. */
  noun: string;
  getLabel: (content: Content) => string;
}

/** Each write adds its audit entry in the same transaction. */
interface RecordEditor<Content> {
  /** @throws HttpError 404 */
  readRecord: (database: Database, id: string) => Promise<StoredRecord<Content>>;
  /** @throws HttpError 404, or 409 when the stored version is not `version`. */
  readRecordAtVersion: (
    write: StaffWrite,
    id: string,
    version: number,
  ) => Promise<StoredRecord<Content>>;
  /** Returns false, and leaves the record as it is, when `content.id` already exists. */
  createRecord: (write: StaffWrite, content: Content) => Promise<boolean>;
  /** Writes nothing when `changes` equal the stored values. */
  updateRecord: (
    write: StaffWrite,
    record: StoredRecord<Content>,
    changes: Partial<Content>,
  ) => Promise<void>;
  deleteRecord: (write: StaffWrite, record: StoredRecord<Content>) => Promise<void>;
}

function getUpdateAction(changedFields: string[], isHidden = false): AuditEntry["action"] {
  if (!changedFields.includes("isHidden")) return "update";
  return isHidden ? "hide" : "show";
}

export function createRecordEditor<Content extends { id: string; isHidden?: boolean }>({
  store,
  entityType,
  noun,
  getLabel,
}: RecordEditorOptions<Content>): RecordEditor<Content> {
  function recordChange(
    write: StaffWrite,
    action: AuditEntry["action"],
    content: Content,
    changedFields: string[] = [],
  ): Promise<void> {
    const entity = { entityType, entityId: content.id, entityLabel: getLabel(content) };
    return recordChanges(write, [{ ...entity, action, changedFields }]);
  }

  async function readRecord(database: Database, id: string): Promise<StoredRecord<Content>> {
    // PostgreSQL refuses a parameter that contains NUL.
    const record = id.includes("\0") ? undefined : await store.findRecord(database, id);
    if (!record) throw new HttpError(404, "not_found", `This ${noun} does not exist.`);
    return record;
  }

  return {
    readRecord,

    async readRecordAtVersion({ transaction }, id, version) {
      const record = await readRecord(transaction, id);
      if (record.version === version) return record;
      throw await createConflictError(transaction, noun, { entityType, entityId: id });
    },

    async createRecord(write, content) {
      const insertedRecords = await store.insertRecords(write.transaction, [content], write.now);
      if (insertedRecords.length === 0) return false;
      await recordChange(write, "create", content);
      return true;
    },

    async updateRecord(write, record, changes) {
      const content = { ...record.content, ...changes };
      const changedFields = listChangedFields(record.content, content);
      if (changedFields.length === 0) return;
      await store.updateRecord(write.transaction, content, record.version, write.now);
      const action = getUpdateAction(changedFields, content.isHidden);
      await recordChange(write, action, content, changedFields);
    },

    async deleteRecord(write, record) {
      await store.deleteRecord(write.transaction, record.id, record.version, write.now);
      await recordChange(write, "delete", record.content);
    },
  };
}
