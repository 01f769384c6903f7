import { languageSchema } from "@leylek/shared";
import Negotiator from "negotiator";
import { redirect } from "next/navigation";

export function GET(request: Request): never {
  const negotiator = new Negotiator({ headers: Object.fromEntries(request.headers) });
  redirect(`/${negotiator.language(languageSchema.options) ?? "en"}/privacy`);
}
