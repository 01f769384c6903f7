import { type Language, languageSchema } from "@leylek/shared";
import { notFound } from "next/navigation";

/** Shows the not-found page unless the path segment is a supported language. */
export function parseLanguageSegment(segment: string): Language {
  return languageSchema.safeParse(segment).data ?? notFound();
}
