"use server";

import {
  type AttributionUpdate,
  type CityGuideSectionUpdate,
  type StaffAttribution,
  staffAttributionSchema,
  type StaffCityGuideSection,
  staffCityGuideSectionSchema,
} from "@leylek/shared/staff";

import type { ApiResult } from "@/lib/api-result";
import { getRecordPath, writeStaffData } from "@/lib/staff-api";

export async function saveCityGuideSection(
  id: string,
  input: CityGuideSectionUpdate,
): Promise<ApiResult<StaffCityGuideSection>> {
  const path = getRecordPath("city-guide/sections", id);
  return writeStaffData({ method: "PUT", path, body: input }, staffCityGuideSectionSchema);
}

export async function saveAttribution(
  input: AttributionUpdate,
): Promise<ApiResult<StaffAttribution>> {
  const path = "/staff/city-guide/attribution";
  return writeStaffData({ method: "PUT", path, body: input }, staffAttributionSchema);
}
