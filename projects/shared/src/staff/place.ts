import * as z from "zod";

import {
  PLACE_CATEGORIES,
  type PlaceCategory,
  placeCategorySchema,
  placeContentSchema,
  type PlaceType,
  zoneSchema,
} from "../models";
import { GATE_NAMES, resolveGate } from "../terminal";
import {
  defineLocalizedText,
  defineMultilineText,
  defineRequiredLocalizedText,
  defineText,
  recordFields,
  versionSchema,
} from "./fields";
import { photoListInputSchema, staffPhotoSchema } from "./image";
import { isNearTerminal } from "./terminalBounds";

export const MAX_FEATURED_PLACE_COUNT = 12;
const FLOOR_RANGE = { min: -5, max: 9 } as const;

const TIME_MESSAGE = "Enter a time such as 06:00.";
const FLOOR_MESSAGE = `Enter a whole number from ${FLOOR_RANGE.min} to ${FLOOR_RANGE.max}.`;
const POSITION_MESSAGE = "Choose a position in or next to the terminal.";

export function getPlaceType(category: PlaceCategory): PlaceType {
  return PLACE_CATEGORIES.shop.some((shopCategory) => shopCategory === category)
    ? "shop"
    : "dining";
}

const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute, error: TIME_MESSAGE });

const gateSchema = z
  .string()
  .trim()
  .nullable()
  .transform((gate) => resolveGate(gate)?.name ?? (gate || null))
  .refine(
    (gate) => gate === null || GATE_NAMES.includes(gate),
    "Enter one of the terminal’s gates, such as F7.",
  );

const coordinateSchema = z
  .number(POSITION_MESSAGE)
  .overwrite((meters) => Number(meters.toFixed(1)));

const positionSchema = z
  .object({ x: coordinateSchema, y: coordinateSchema })
  .refine(isNearTerminal, { path: ["x"], error: POSITION_MESSAGE });

/** The category determines the type, and `open24` overrides `hours`. */
export const placeInputSchema = z.object({
  name: defineRequiredLocalizedText(defineText(80), "name"),
  description: defineLocalizedText(defineMultilineText(600)),
  category: z.enum(placeCategorySchema.options, "Choose a category."),
  zone: z.enum(zoneSchema.options, "Choose a zone."),
  floor: z
    .int(FLOOR_MESSAGE)
    .min(FLOOR_RANGE.min, FLOOR_MESSAGE)
    .max(FLOOR_RANGE.max, FLOOR_MESSAGE)
    .nullable(),
  nearestGate: gateSchema,
  position: positionSchema.nullable(),
  hours: z
    .array(z.object({ open: timeSchema, close: timeSchema }).nullable())
    .length(7, "Give hours for all seven days.")
    .nullable(),
  open24: z.boolean(),
  dutyFree: z.boolean(),
  isHidden: z.boolean(),
  photos: photoListInputSchema,
});
export type PlaceInput = z.infer<typeof placeInputSchema>;

export const placeUpdateSchema = placeInputSchema.extend({ version: versionSchema });
export type PlaceUpdate = z.infer<typeof placeUpdateSchema>;

export const featuredOrderInputSchema = z.object({
  placeIds: z
    .array(z.string())
    .max(MAX_FEATURED_PLACE_COUNT, `Feature ${MAX_FEATURED_PLACE_COUNT} places or fewer.`)
    .refine((ids) => new Set(ids).size === ids.length, "A place can be featured only once."),
  /** `featuredPlaceIds` as the form was loaded. A save over any other order is refused. */
  previousPlaceIds: z.array(z.string()),
});
export type FeaturedOrderInput = z.infer<typeof featuredOrderInputSchema>;

export const staffPlaceSchema = placeContentSchema
  .omit({ photoKeys: true })
  .extend({ ...recordFields, isHidden: z.boolean(), photos: z.array(staffPhotoSchema) });
export type StaffPlace = z.infer<typeof staffPlaceSchema>;

export const staffPlaceListSchema = z.object({
  /** In name order, hidden places included. */
  places: z.array(staffPlaceSchema),
  featuredPlaceIds: z.array(z.string()),
});
export type StaffPlaceList = z.infer<typeof staffPlaceListSchema>;
