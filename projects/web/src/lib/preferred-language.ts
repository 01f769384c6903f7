import { languageSchema } from "@leylek/shared";
import Negotiator from "negotiator";

/** Returns the supported language that the Accept-Language header prefers, or else English. */
export function getPreferredLanguage({ headers }: Request): string {
  const negotiator = new Negotiator({ headers: Object.fromEntries(headers) });
  return negotiator.language(languageSchema.options) ?? "en";
}
