import type { ErrorResponse } from "@leylek/shared";
import type { ErrorRequestHandler, Request } from "express";
import type { Logger } from "pino";
import * as z from "zod";

import { HttpError } from "../http/http-error";

/** The shape of the errors that Express and its body parsers raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function toHttpError(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return null;
  if (clientError.limit !== undefined) {
    return new HttpError(413, "body_too_large", `Request body exceeds ${clientError.limit} bytes`);
  }
  return new HttpError(clientError.status, "invalid_request", clientError.message);
}

export function rejectUnknownRoute(request: Request): never {
  throw new HttpError(404, "route_not_found", `No route for ${request.method} ${request.path}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const httpError = toHttpError(error);
    if (!httpError) {
      logger.error({ err: error, method: request.method, path: request.path }, "request failed");
    }
    const { status, code, message } =
      httpError ?? new HttpError(500, "internal_error", "Internal server error");
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
