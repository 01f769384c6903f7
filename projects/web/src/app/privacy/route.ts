import { redirect } from "next/navigation";

import { getPreferredLanguage } from "@/lib/preferred-language";

export function GET(request: Request): never {
  redirect(`/${getPreferredLanguage(request)}/privacy`);
}
