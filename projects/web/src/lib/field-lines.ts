import {
  ARTICLE_SECTION_LABELS,
  CATEGORY_LABELS,
  type LocalizedText,
  WEEKDAY_LABELS,
  ZONE_LABELS,
} from "@leylek/shared";
import type { PageInput, PlaceInput } from "@leylek/shared/staff";
import { compact } from "es-toolkit";
import { type FieldValues, get } from "react-hook-form";

import { formatDailyHours, formatDateTime, formatPosition } from "./format";

const OPTION_LABELS: Record<string, Record<string, LocalizedText>> = {
  category: CATEGORY_LABELS,
  section: ARTICLE_SECTION_LABELS,
  zone: ZONE_LABELS,
};

function formatHtmlLines(html: string): string[] {
  const markedHtml = html
    .replace(/\s+/g, " ")
    .replace(/<\/t[dh]> ?(?=<t[dh]>)/g, "$& · ")
    .replace(/<\/(p|h2|h3|li|tr)>|<br ?\/?>/g, "$&\n")
    .replace(/<[^>]*>/g, "");
  // The parser decodes the entities.
  const { body } = new DOMParser().parseFromString(markedHtml, "text/html");
  return body.textContent.split("\n").map((line) => line.trim());
}

function formatHoursLines({ hours, open24 }: PlaceInput): string[] {
  if (open24) return ["24 hours"];
  if (!hours) return ["Not listed"];
  return WEEKDAY_LABELS.map(
    ({ long }, index) => `${long.en}: ${formatDailyHours(hours[index] ?? null)}`,
  );
}

function formatPhotoLines({ photos }: PageInput): string[] {
  return photos.map(({ credit: { isIllustrative, ...texts } }, index) => {
    const details = compact([...Object.values(texts), isIllustrative && "illustrative"]);
    return `Photo ${index + 1}: ${details.join(", ")}`;
  });
}

function formatMapPointLines({ mapPoints }: PageInput): string[] {
  return mapPoints.map(
    ({ label, lat, lng }) => `${compact([label.en, label.tr]).join(" / ")}: ${lat}, ${lng}`,
  );
}

/** Returns the field of `record` at `path` as lines of text. An empty field or an image has none. */
export function formatFieldLines(
  record: FieldValues,
  path: string,
  namesById: Record<string, string> = {},
): string[] {
  if (path === "hours") return formatHoursLines(record as PlaceInput);
  if (path === "photos") return formatPhotoLines(record as PageInput);
  if (path === "mapPoints") return formatMapPointLines(record as PageInput);

  const fieldValue: unknown = get(record, path);
  const value = fieldValue as string | string[] | number | PlaceInput["position"];
  if (value === null || path.endsWith("FileName")) return [];
  if (Array.isArray(value)) return value.map((id, index) => `${index + 1}. ${namesById[id] ?? id}`);
  if (typeof value === "object") return [formatPosition(value)];

  const text = String(value);
  if (path.startsWith("body.")) return compact(formatHtmlLines(text));
  if (path === "startsAt" || path === "endsAt") return [formatDateTime(text)];
  return compact([OPTION_LABELS[path]?.[text]?.en ?? text]);
}
