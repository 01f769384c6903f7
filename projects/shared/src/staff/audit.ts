import * as z from "zod";

import { isoTimeSchema } from "../models";

const auditEntrySchema = z.object({
  id: z.int(),
  occurredAt: isoTimeSchema,
  staffName: z.string(),
  staffEmail: z.string(),
  action: z.enum(["create", "update", "hide", "show", "delete", "import_create", "import_update"]),
  entityType: z.enum(["place", "article", "city_guide_section", "attribution", "ad", "airline"]),
  entityId: z.string(),
  /** The entity's name or title at the time of the change. */
  entityLabel: z.string(),
  /** Field paths such as `name.en` and `hours`. Empty when the entity was created or deleted. */
  changedFields: z.array(z.string()),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditLogPageSchema = z.object({
  /** Newest first. */
  entries: z.array(auditEntrySchema),
  page: z.int(),
  pageCount: z.int(),
  totalCount: z.int(),
});
export type AuditLogPage = z.infer<typeof auditLogPageSchema>;
