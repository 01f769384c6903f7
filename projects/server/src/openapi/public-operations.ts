import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import {
  adListSchema,
  airlineListSchema,
  articleListSchema,
  cityGuideSchema,
  FEED_CHECKED_AT_HEADER,
  flightDetailSchema,
  flightListDeltaSchema,
  flightListQuerySchema,
  flightListSchema,
  isoTimeSchema,
  placeListSchema,
  weatherSchema,
} from "@leylek/shared";
import * as z from "zod";

import { healthSchema } from "../routes/health";
import { mediaRequestSchema } from "../routes/media";
import { describeConditionalGet, describeError, describeJson } from "./responses";

const FLIGHT_HEADERS = {
  [FEED_CHECKED_AT_HEADER]: isoTimeSchema
    .optional()
    .describe("The time of the last successful feed read. Absent before the first read."),
};

function describeResource(
  path: string,
  operationId: string,
  summary: string,
  schema: z.ZodType,
): RouteConfig {
  const responses = describeConditionalGet(describeJson(schema));
  return { method: "get", path, operationId, summary, responses };
}

export const PUBLIC_OPERATIONS: RouteConfig[] = [
  {
    method: "get",
    path: "/flights",
    operationId: "listFlights",
    summary: "The flights of one direction, Istanbul date and scope",
    description:
      "With a `sinceRevision` that the server knows, the response is a delta, and its ETag is " +
      "that of the resulting list. With any other it is the full list. With " +
      "`deltaFormat=patches`, a changed flight may be in `patches`, with its id and changed fields " +
      "only, and not in `flights`.",
    request: { query: flightListQuerySchema },
    responses: {
      ...describeConditionalGet(
        describeJson(z.union([flightListDeltaSchema, flightListSchema])),
        FLIGHT_HEADERS,
      ),
      400: describeError("invalid_request"),
    },
  },
  {
    method: "get",
    path: "/flights/{flightId}",
    operationId: "getFlight",
    summary: "One flight with its changes, oldest first",
    request: { params: z.object({ flightId: z.string() }) },
    responses: {
      ...describeConditionalGet(describeJson(flightDetailSchema), FLIGHT_HEADERS),
      404: describeError("flight_not_found"),
    },
  },
  describeResource("/airlines", "listAirlines", "Airline names and logos", airlineListSchema),
  describeResource("/places", "listPlaces", "Shops and restaurants", placeListSchema),
  describeResource("/articles", "listArticles", "Articles in display order", articleListSchema),
  describeResource("/cityguide", "getCityGuide", "The city guide", cityGuideSchema),
  describeResource("/ads", "listAds", "The current ads", adListSchema),
  {
    method: "get",
    path: "/weather",
    operationId: "getWeather",
    summary: "The current weather at the airport",
    responses: {
      ...describeConditionalGet(describeJson(weatherSchema)),
      503: describeError("weather_unavailable"),
    },
  },
  {
    method: "get",
    path: "/media/{fileName}",
    operationId: "getMedia",
    summary: "An immutable photo, logo, ad creative or location image",
    request: {
      params: mediaRequestSchema.pick({ fileName: true }),
      query: mediaRequestSchema.pick({ width: true }),
    },
    responses: {
      ...describeConditionalGet({ "image/*": { schema: { type: "string", format: "binary" } } }),
      400: describeError("invalid_request"),
      404: describeError("media_not_found"),
    },
  },
  describeResource("/health", "getHealth", "Whether the process serves requests", healthSchema),
];
