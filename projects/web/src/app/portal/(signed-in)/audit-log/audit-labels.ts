import type { Tone } from "@leylek/shared";
import type { AuditEntry } from "@leylek/shared/staff";
import { uniq } from "es-toolkit";

import { formatFieldPath } from "@/lib/field-labels";

export const ACTIONS: Record<AuditEntry["action"], { label: string; tone: Tone }> = {
  create: { label: "Created", tone: "success" },
  update: { label: "Edited", tone: "info" },
  hide: { label: "Hidden", tone: "neutral" },
  show: { label: "Shown again", tone: "success" },
  delete: { label: "Deleted", tone: "danger" },
  import_create: { label: "Added by import", tone: "success" },
  import_update: { label: "Changed by import", tone: "info" },
};

export const ENTITY_LABELS: Record<AuditEntry["entityType"], string> = {
  place: "Place",
  article: "Article",
  city_guide_section: "City guide",
  attribution: "City guide",
  ad: "Ad",
  airline: "Airline",
};

/** Returns "Name (EN), Nearest gate" for `name.en` and `nearestGate`. */
export function formatChangedFields(paths: string[]): string {
  return uniq(paths.map(formatFieldPath)).join(", ");
}
