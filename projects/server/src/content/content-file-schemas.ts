import {
  articleContentSchema,
  dailyHoursSchema,
  localizedTextSchema,
  placeContentSchema,
} from "@leylek/shared";
import * as z from "zod";

const placeFields = placeContentSchema.shape;
const articleFields = articleContentSchema.shape;

const hoursRangeSchema = z
  .string()
  .transform((range) => ({ open: range.slice(0, 5), close: range.slice(6) }))
  .pipe(dailyHoursSchema);

// The objects are strict so that a misspelled optional key is an error instead of a missing value.
const outletSchema = z.strictObject({
  id: placeFields.id,
  zone: placeFields.zone,
  floor: placeFields.floor.default(null),
  nearestGate: placeFields.nearestGate.default(null),
  position: placeFields.position.default(null),
  hours: z
    .union([z.literal("24h"), hoursRangeSchema], 'expected "24h" or a range as "HH:mm-HH:mm"')
    .optional(),
  dutyFree: placeFields.dutyFree.default(false),
  featuredRank: placeFields.featuredRank.default(null),
  photoKeys: placeFields.photoKeys.default([]),
});

/** `places/<category>.yaml`: a list of brands. */
export const placeFileSchema = z.array(
  z.strictObject({
    name: z.union([z.string().transform((name) => ({ en: name, tr: name })), localizedTextSchema]),
    description: placeFields.description,
    outlets: z.array(outletSchema).min(1),
  }),
);

/** An article or a city guide section. */
export const pageFileSchema = z.strictObject({
  title: articleFields.title,
  summary: articleFields.summary,
  body: articleFields.body,
  mapPoints: articleFields.mapPoints.default([]),
  photoKeys: articleFields.photoKeys.default([]),
  updatedAt: articleFields.updatedAt,
});
