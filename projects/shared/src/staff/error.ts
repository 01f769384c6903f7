import * as z from "zod";

import { errorResponseSchema } from "../models";

const fieldErrorsSchema = z.record(z.string(), z.string());
/** One message for each invalid field, keyed by its path: `name.en`, `hours.0.open`. */
export type FieldErrors = z.infer<typeof fieldErrorsSchema>;

export const staffErrorResponseSchema = z.object({
  error: errorResponseSchema.shape.error.extend({ fieldErrors: fieldErrorsSchema.optional() }),
});
export type StaffErrorResponse = z.infer<typeof staffErrorResponseSchema>;

/** Keeps the first message of each field. */
export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const { path, message } of error.issues) fieldErrors[path.join(".")] ??= message;
  return fieldErrors;
}
