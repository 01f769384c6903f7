"use server";

import {
  type FeaturedOrderInput,
  type PlaceImportPreview,
  placeImportPreviewSchema,
  type PlaceImportResult,
  placeImportResultSchema,
  type PlaceUpdate,
  type StaffPlace,
  staffPlaceSchema,
} from "@leylek/shared/staff";
import * as z from "zod";

import type { ApiResult } from "@/lib/api-result";
import type { SaveResult, SaveTarget } from "@/lib/save-target";
import { fetchStaffData, saveStaffRecord, writeStaffData } from "@/lib/staff-api";

export async function savePlace(
  target: SaveTarget,
  input: PlaceUpdate,
): Promise<SaveResult<StaffPlace>> {
  return saveStaffRecord({ collection: "places", target, body: input }, staffPlaceSchema);
}

export async function saveFeaturedOrder(
  input: FeaturedOrderInput,
): Promise<ApiResult<FeaturedOrderInput>> {
  const path = "/staff/featured-places";
  const result = await writeStaffData({ method: "PUT", path, body: input }, z.null());
  if (result.error) return result;
  return { data: { placeIds: input.placeIds, previousPlaceIds: input.placeIds }, error: null };
}

export async function previewPlaceImport(file: File): Promise<ApiResult<PlaceImportPreview>> {
  const path = "/staff/place-import/preview";
  return fetchStaffData({ method: "POST", path, body: file }, placeImportPreviewSchema);
}

export async function applyPlaceImport(
  file: File,
  previewToken: string,
): Promise<ApiResult<PlaceImportResult>> {
  const path = `/staff/place-import/apply?${new URLSearchParams({ previewToken })}`;
  return writeStaffData({ method: "POST", path, body: file }, placeImportResultSchema);
}
