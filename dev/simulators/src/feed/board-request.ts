import type { IncomingHttpHeaders } from "node:http";

import type { Direction, Scope } from "@leylek/shared";
import type { Request } from "express";
import * as z from "zod";

import { FEED_TIME_PATTERN } from "./feed-row";

const flagSchema = z.enum(["0", "1"]);

const boardFormSchema = z.object({
  nature: flagSchema,
  isInternational: flagSchema,
  searchTerm: z.string().default(""),
  pageSize: z.coerce.number().int().positive(),
  date: z.union([z.literal(""), z.iso.date(), z.string().regex(FEED_TIME_PATTERN)]).default(""),
  endDate: z.union([z.literal(""), z.iso.date()]).default(""),
  // The feed also accepts "en", but only its Turkish remarks are known.
  culture: z.literal("tr"),
  clickedButton: z.enum(["", "moreFlight"]).default(""),
});

/** The form fields of a request, with the board that they select. */
export interface BoardRequest extends z.infer<typeof boardFormSchema> {
  direction: Direction;
  scope: Scope;
  headers: IncomingHttpHeaders;
}

/** @throws ZodError when a form field is invalid. */
export function parseBoardRequest(request: Request): BoardRequest {
  const form = boardFormSchema.parse(request.body);
  return {
    ...form,
    direction: form.nature === "1" ? "departure" : "arrival",
    scope: form.isInternational === "1" ? "international" : "domestic",
    headers: request.headers,
  };
}
