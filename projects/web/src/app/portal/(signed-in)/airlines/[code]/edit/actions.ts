"use server";

import { type AirlineUpdate, type StaffAirline, staffAirlineSchema } from "@leylek/shared/staff";

import type { ApiResult } from "@/lib/api-result";
import { saveStaffRecord } from "@/lib/staff-api";

export async function saveAirline(
  code: string,
  input: AirlineUpdate,
): Promise<ApiResult<StaffAirline>> {
  return saveStaffRecord({ collection: "airlines", id: code, body: input }, staffAirlineSchema);
}
