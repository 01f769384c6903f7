import type * as z from "zod";

import { HttpError } from "./http-error";

function describeIssue(issue: z.core.$ZodIssue): string {
  return `${issue.path.join(".") || "body"}: ${issue.message}`;
}

/**
 * Validates the query, path parameters or body of a request.
 * @throws HttpError 400 that names each invalid parameter.
 */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new HttpError(400, "invalid_request", result.error.issues.map(describeIssue).join("; "));
}
