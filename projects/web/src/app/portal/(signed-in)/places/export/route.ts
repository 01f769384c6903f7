import { sheetFormatSchema } from "@leylek/shared/staff";
import { redirect } from "next/navigation";
import type { NextRequest } from "next/server";

import { relayFile } from "@/lib/api";
import { fetchStaffApi } from "@/lib/staff-api";

export async function GET({ nextUrl }: NextRequest): Promise<Response> {
  const format = sheetFormatSchema.catch("xlsx").parse(nextUrl.searchParams.get("format"));
  const result = await fetchStaffApi({ path: `/staff/place-export/${format}` });
  // Without a session, that page leads on to the sign-in page.
  if (result.error) redirect("/portal/places/import?export=failed");
  return relayFile(result.data);
}
