import { capitalize, lowerCase } from "es-toolkit";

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
  placeIds: "Featured order",
  sortOrder: "Order",
  startsAt: "Start",
};

export function formatFieldPath(path: string): string {
  const [field = "", language] = path.split(".");
  const label = FIELD_LABELS[field] ?? capitalize(lowerCase(field));
  return language ? `${label} (${language.toUpperCase()})` : label;
}
