import * as z from "zod";

export const languageSchema = z.enum(["en", "tr"]);
export type Language = z.infer<typeof languageSchema>;

/** An empty string marks a missing translation. */
export const localizedTextSchema = z.object({
  en: z.string().default(""),
  tr: z.string().default(""),
});
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export const isoTimeSchema = z.iso.datetime({ offset: true });

export const webUrlSchema = z.url({ protocol: /^https?$/ });

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
