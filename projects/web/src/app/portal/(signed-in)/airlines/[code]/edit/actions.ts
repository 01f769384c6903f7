"use server";

import { type AirlineUpdate, type StaffAirline, staffAirlineSchema } from "@leylek/shared/staff";

import type { ApiResult } from "@/lib/api-result";
import { getRecordPath, writeStaffData } from "@/lib/staff-api";

export async function saveAirline(
  code: string,
  input: AirlineUpdate,
): Promise<ApiResult<StaffAirline>> {
  const path = getRecordPath("airlines", code);
  return writeStaffData({ method: "PUT", path, body: input }, staffAirlineSchema);
}
