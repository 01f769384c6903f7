import type { Tone } from "@leylek/shared";
import type { AuditEntry } from "@leylek/shared/staff";
import { capitalize, lowerCase, uniq } from "es-toolkit";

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

/** The fields whose label is not their name in words. */
const FIELD_LABELS: Record<string, string> = {
  altText: "What the banner says",
  body: "Text",
  creativeFileName: "Banner",
  dutyFree: "Duty-free",
  endsAt: "End",
  featuredRank: "Featured order",
  isHidden: "Visibility",
  linkUrl: "Link",
  logoFileName: "Logo",
  open24: "Hours",
  sortOrder: "Order",
  startsAt: "Start",
};

function formatFieldPath(path: string): string {
  const [field = "", language] = path.split(".");
  const label = FIELD_LABELS[field] ?? capitalize(lowerCase(field));
  return language ? `${label} (${language.toUpperCase()})` : label;
}

/** Returns "Name (EN), Nearest gate" for `name.en` and `nearestGate`. */
export function formatChangedFields(paths: string[]): string {
  return uniq(paths.map(formatFieldPath)).join(", ");
}
