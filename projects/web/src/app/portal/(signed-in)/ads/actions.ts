"use server";

import { type AdUpdate, type StaffAd, staffAdSchema } from "@leylek/shared/staff";
import { redirect } from "next/navigation";
import * as z from "zod";

import type { ApiResult } from "@/lib/api-result";
import type { SaveResult, SaveTarget } from "@/lib/save-target";
import { getRecordPath, saveStaffRecord, writeStaffData } from "@/lib/staff-api";

export async function saveAd(target: SaveTarget, input: AdUpdate): Promise<SaveResult<StaffAd>> {
  return saveStaffRecord({ collection: "ads", target, body: input }, staffAdSchema);
}

export async function deleteAd(id: string, version: number): Promise<ApiResult<never>> {
  const path = `${getRecordPath("ads", id)}?version=${encodeURIComponent(version)}`;
  const result = await writeStaffData({ method: "DELETE", path }, z.null());
  if (result.error) return result;
  redirect("/portal/ads");
}
