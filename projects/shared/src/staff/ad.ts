import * as z from "zod";

import { AD_STATES } from "../ads";
import { adSchema, languageSchema } from "../models";
import { AIRPORT_UTC_OFFSET, toAirportIsoTime } from "../time";
import { defineText, linkSchema, recordFields, versionSchema } from "./fields";
import { fileNameSchema } from "./image";

const TIME_MESSAGE = "Enter a date and a time.";
const LOCAL_TIME_PATTERN = /T\d\d:\d\d$/;

/** An ISO time with an offset, or the value of a `datetime-local` input as Istanbul time. */
const adTimeSchema = z
  .string(TIME_MESSAGE)
  .overwrite((time) => (LOCAL_TIME_PATTERN.test(time) ? `${time}:00${AIRPORT_UTC_OFFSET}` : time))
  .pipe(z.iso.datetime({ offset: true, error: TIME_MESSAGE }).startsWith("2", "Check the year."))
  .transform((time) => toAirportIsoTime(time));

export const adInputSchema = z
  .object({
    creativeFileName: fileNameSchema,
    altText: defineText(200).min(1, "Enter what the image says, for screen readers."),
    linkUrl: linkSchema,
    language: z.enum(languageSchema.options, "Choose a language."),
    startsAt: adTimeSchema,
    endsAt: adTimeSchema,
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ["endsAt"],
    error: "Choose an end that is after the start.",
    when: ({ issues }) => issues.length === 0,
  });
export type AdInput = z.infer<typeof adInputSchema>;

export const adUpdateSchema = adInputSchema.safeExtend({ version: versionSchema });
export type AdUpdate = z.infer<typeof adUpdateSchema>;

export const staffAdSchema = adSchema.extend({
  ...recordFields,
  creativeFileName: z.string(),
  state: z.enum(AD_STATES),
});
export type StaffAd = z.infer<typeof staffAdSchema>;

/** The latest end comes first. */
export const staffAdListSchema = z.object({ ads: z.array(staffAdSchema) });
export type StaffAdList = z.infer<typeof staffAdListSchema>;
