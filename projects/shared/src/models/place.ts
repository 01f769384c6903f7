import * as z from "zod";

import { isoTimeSchema, localizedTextSchema } from "./common";
import { photoCreditsSchema } from "./photo";

export const placeTypeSchema = z.enum(["shop", "dining"]);
export type PlaceType = z.infer<typeof placeTypeSchema>;

export const PLACE_CATEGORIES = {
  shop: [
    "duty_free",
    "local_gifts",
    "fashion",
    "luxury",
    "accessories",
    "jewellery",
    "beauty",
    "tech",
    "books",
    "kids",
    "convenience",
    "pharmacy",
    "services",
  ],
  dining: [
    "coffee",
    "local_food",
    "bakery",
    "fast_food",
    "restaurant",
    "grab_and_go",
    "sweets",
    "bar",
  ],
} as const satisfies Record<PlaceType, readonly string[]>;

export const placeCategorySchema = z.enum([...PLACE_CATEGORIES.shop, ...PLACE_CATEGORIES.dining]);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

/** `international`, `domestic` and `landside` stand for an unknown zone within that area. */
export const zoneSchema = z.enum([
  "bosphorus",
  "pier_a",
  "pier_b",
  "piers_a_b",
  "gates_c",
  "pier_d",
  "gates_e",
  "pier_f",
  "international",
  "international_arrivals",
  "pier_g",
  "domestic",
  "departures_hall",
  "arrivals_hall",
  "plaza",
  "landside",
]);
export type Zone = z.infer<typeof zoneSchema>;

const sideSchema = z.enum(["airside", "landside"]);
export type Side = z.infer<typeof sideSchema>;

/** Metres from exit passport control: x grows to the east and y to the south, as in SVG. */
const terminalPointSchema = z.object({ x: z.number(), y: z.number() });
export type TerminalPoint = z.infer<typeof terminalPointSchema>;

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "expected a time as HH:mm");

/** Istanbul time. A `close` at or before `open` falls on the next day. */
export const dailyHoursSchema = z.object({ open: clockTimeSchema, close: clockTimeSchema });
export type DailyHours = z.infer<typeof dailyHoursSchema>;

export const placeSchema = z.object({
  id: z.string(),
  type: placeTypeSchema,
  category: placeCategorySchema,
  name: localizedTextSchema,
  description: localizedTextSchema,
  photos: z.array(z.string()),
  zone: zoneSchema,
  floor: z.int().nullable(),
  side: sideSchema,
  nearestGate: z.string().nullable(),
  position: terminalPointSchema.nullable(),
  /** Monday first, with null for a closed day. Null when `open24` or when the hours are unknown. */
  hours: z.array(dailyHoursSchema.nullable()).length(7).nullable(),
  open24: z.boolean(),
  dutyFree: z.boolean(),
  featured: z.boolean(),
  featuredRank: z.int().nullable(),
  locationImageUrls: z.object({ light: z.string(), dark: z.string() }),
});
export type Place = z.infer<typeof placeSchema>;

/** A place as it is authored and stored. The server derives the omitted fields. */
export const placeContentSchema = placeSchema
  .omit({ photos: true, side: true, featured: true, locationImageUrls: true })
  .extend({ photoKeys: z.array(z.string()) });
export type PlaceContent = z.infer<typeof placeContentSchema>;

export const placeListSchema = z.object({
  places: z.array(placeSchema),
  photoCredits: photoCreditsSchema,
  updatedAt: isoTimeSchema,
});
export type PlaceList = z.infer<typeof placeListSchema>;
