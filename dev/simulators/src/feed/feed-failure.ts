import { AIRPORT_UTC_OFFSET, directionSchema, scopeSchema } from "@leylek/shared";
import { addSeconds } from "date-fns/addSeconds";
import type { Response } from "express";
import * as z from "zod";

import { type BoardPage, sendBoardPage } from "./board-page";
import type { BoardRequest } from "./board-request";
import { buildArrivalFeedRow, buildFeedRow, toFeedTime } from "./feed-row";

const MAINTENANCE_PAGE = "<!doctype html><title>Bakım</title><h1>Sitemiz bakımdadır</h1>";

/** Each given field narrows the requests that fail. */
const failureFilterSchema = z.strictObject({
  direction: directionSchema.optional(),
  scope: scopeSchema.optional(),
  isAfterFirstPage: z.boolean().optional(),
});

export const feedFailureSchema = z.discriminatedUnion("mode", [
  failureFilterSchema.extend({
    mode: z.literal("status"),
    statusCode: z.int().min(400).max(599),
    retryAfterSeconds: z.int().positive().optional(),
  }),
  failureFilterSchema.extend({ mode: z.literal("slow"), delayMs: z.int().positive() }),
  failureFilterSchema.extend({
    mode: z.enum(["empty", "html", "error_envelope", "repeated_page", "endless_paging"]),
  }),
]);
export type FeedFailure = z.infer<typeof feedFailureSchema>;

export function isRequestAffected(failure: FeedFailure, request: BoardRequest): boolean {
  const { direction = request.direction, scope = request.scope, isAfterFirstPage } = failure;
  if (isAfterFirstPage && request.clickedButton === "") return false;
  return direction === request.direction && scope === request.scope;
}

/** Follows the last real page with pages that each hold one row that no earlier page had. */
function extendPage(page: BoardPage, request: BoardRequest): BoardPage {
  if (page.hasNextPage) return page;
  const time = addSeconds(page.nextStartTime + AIRPORT_UTC_OFFSET, 1);
  const buildRow = request.direction === "departure" ? buildFeedRow : buildArrivalFeedRow;
  const extraRow = buildRow({
    isInternational: request.scope === "international" ? 1 : 0,
    flightNumber: `XX${String(time.getTime() / 1000).slice(-4)}`,
    airlineCode: "XX",
    airlineName: "Example Air",
    scheduledDatetime: toFeedTime(time),
  });
  return { rows: [...page.rows, extraRow], hasNextPage: true, nextStartTime: toFeedTime(time) };
}

/** `page` is the answer that a working feed gives to `request`. */
export function sendFailure(
  response: Response,
  failure: FeedFailure,
  request: BoardRequest,
  page: BoardPage,
): void {
  switch (failure.mode) {
    case "status":
      if (failure.retryAfterSeconds) response.set("Retry-After", String(failure.retryAfterSeconds));
      response.sendStatus(failure.statusCode);
      break;
    case "slow": {
      const timer = setTimeout(() => sendBoardPage(response, page), failure.delayMs);
      response.on("close", () => clearTimeout(timer));
      break;
    }
    case "empty":
      sendBoardPage(response, { ...page, rows: [], hasNextPage: false });
      break;
    case "html":
      response.type("html").send(MAINTENANCE_PAGE);
      break;
    case "error_envelope":
      response.json({ status: false, message: 500, result: null });
      break;
    case "repeated_page":
      sendBoardPage(response, { ...page, hasNextPage: true });
      break;
    case "endless_paging":
      sendBoardPage(response, extendPage(page, request));
      break;
  }
}
