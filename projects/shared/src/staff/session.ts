import * as z from "zod";

import { isoTimeSchema } from "../models";

export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = "Enter an email address, such as name@example.com.";

export const staffEmailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const signInInputSchema = z.object({
  email: staffEmailSchema,
  password: z
    .string("Enter your password.")
    .min(1, "Enter your password.")
    .max(MAX_PASSWORD_LENGTH, `A password has ${MAX_PASSWORD_LENGTH} characters at most.`),
});
export type SignInInput = z.infer<typeof signInInputSchema>;

export const staffSessionSchema = z.object({
  name: z.string(),
  email: z.string(),
  expiresAt: isoTimeSchema,
});
export type StaffSession = z.infer<typeof staffSessionSchema>;
