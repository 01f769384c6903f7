import { type FieldErrors, getFieldErrors, type StaffErrorResponse } from "@leylek/shared/staff";
import type { NextFunction, Request, Response } from "express";
import type * as z from "zod";

import { HttpError } from "../http/http-error";

export class InvalidInputError extends HttpError {
  constructor(readonly fieldErrors: FieldErrors) {
    super(400, "invalid_input", "Correct the marked fields and try again.");
  }
}

/** @throws InvalidInputError with a message for each invalid field. */
export function parseStaffInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new InvalidInputError(getFieldErrors(result.error));
}

export function sendFieldErrors(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (!(error instanceof InvalidInputError)) {
    next(error);
    return;
  }
  const { status, code, message, fieldErrors } = error;
  const body: StaffErrorResponse = { error: { code, message, fieldErrors } };
  response.status(status).json(body);
}
