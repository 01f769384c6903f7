import * as z from "zod";

import { isoTimeSchema, webUrlSchema } from "../models";

const MAX_LINK_LENGTH = 2000;

// PostgreSQL's jsonb refuses NUL and lone surrogates, and XLSX cannot hold control characters.
const UNSTORABLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;

type LocalizedTextField = z.ZodObject<{ en: z.ZodString; tr: z.ZodString }>;

function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "").replace(/\r\n?/g, "\n").normalize().trim();
}

export function defineMultilineText(maxLength: number): z.ZodString {
  return z
    .string("Enter some text.")
    .overwrite(normalizeText)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function defineText(maxLength: number): z.ZodString {
  return defineMultilineText(maxLength).overwrite((text) => text.replace(/\s+/g, " "));
}

export function defineLocalizedText(text: z.ZodString): LocalizedTextField {
  return z.object({ en: text, tr: text });
}

/** One language is enough, since the app falls back to it. */
export function defineRequiredLocalizedText(text: z.ZodString, noun: string): LocalizedTextField {
  return defineLocalizedText(text).refine(({ en, tr }) => en !== "" || tr !== "", {
    path: ["en"],
    error: `Enter the ${noun} in English or Turkish.`,
  });
}

const LINK_MESSAGE = "Enter a web address, such as www.example.com.";
const LEADING_HOSTNAME_PATTERN = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]|$)/u;

/** Prefixes https:// to an address that starts with a hostname. Other text is returned as it is. */
export function addUrlScheme(address: string): string {
  return LEADING_HOSTNAME_PATTERN.test(address) ? `https://${address}` : address;
}

export const linkSchema = defineText(MAX_LINK_LENGTH)
  .overwrite(addUrlScheme)
  .refine((link) => webUrlSchema.safeParse(link).success, LINK_MESSAGE);

export const optionalLinkSchema = defineText(MAX_LINK_LENGTH)
  .nullable()
  .transform((link) => link || null)
  .pipe(linkSchema.nullable());

/** The version that the form was loaded with. A save over any other version is refused. */
export const versionSchema = z.int32("Reload the page and try again.");

export const recordFields = { id: z.string(), version: z.int(), updatedAt: isoTimeSchema };
