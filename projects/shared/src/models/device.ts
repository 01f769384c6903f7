import * as z from "zod";

import { languageSchema } from "./common";
import { flightSchema } from "./flight";

/** The most flights that a phone saves, and so the most tags that a device has. */
export const MAX_SAVED_FLIGHT_COUNT = 20;

export const ANDROID_ALERT_CHANNEL_ID = "flight-alerts";

export const alertTypeSchema = z.enum(["status", "gate", "time", "carousel"]);
export type AlertType = z.infer<typeof alertTypeSchema>;

export const pushPlatformSchema = z.enum(["ios", "android"]);
export type PushPlatform = z.infer<typeof pushPlatformSchema>;

const alertPreferencesSchema = z.object({
  language: languageSchema,
  alertTypes: z.array(alertTypeSchema).max(alertTypeSchema.options.length),
});
export type AlertPreferences = z.infer<typeof alertPreferencesSchema>;

export const deviceRegistrationSchema = alertPreferencesSchema.extend({
  token: z.string().regex(/^[\w:.-]{1,1024}$/),
  platform: pushPlatformSchema,
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

/** The part of a flight that alerts compare. */
export const notifiedStateSchema = flightSchema.pick({
  status: true,
  passengerInstruction: true,
  gate: true,
  estimatedTime: true,
  carousel: true,
});
export type NotifiedState = z.infer<typeof notifiedStateSchema>;

export const tagRequestSchema = z.object({
  savedNumber: z.string().min(3).max(12),
  lastSeenState: notifiedStateSchema.optional(),
});
export type TagRequest = z.infer<typeof tagRequestSchema>;

/** The custom data of a push message. */
export const pushDataSchema = z.object({
  flightId: z.string(),
  eventId: z.string(),
  /** A `PushedFlightState` as JSON, since FCM data values are strings. */
  flightState: z.string().optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

/** The `error.code` values of the device routes that the app reacts to. */
export type DeviceErrorCode =
  "device_not_registered" | "flight_not_found" | "tag_limit_reached" | "push_unavailable";
