"use server";

import { type ImageKind, type UploadedImage, uploadedImageSchema } from "@leylek/shared/staff";

import type { ApiResult } from "@/lib/api-result";
import { fetchStaffData } from "@/lib/staff-api";

export async function uploadImage(kind: ImageKind, file: File): Promise<ApiResult<UploadedImage>> {
  const path = `/staff/images/${encodeURIComponent(kind)}`;
  return fetchStaffData({ method: "POST", path, body: file }, uploadedImageSchema);
}
