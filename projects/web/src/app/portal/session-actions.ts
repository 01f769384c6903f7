"use server";

import type { SignInInput } from "@leylek/shared/staff";
import { cookies } from "next/headers";
import { redirect } from "next/navigation";
import { parseSetCookie } from "set-cookie-parser";

import type { ApiResult } from "@/lib/api-result";
import { PORTAL_PATH, SIGN_IN_PATH, STATUS_PATH } from "@/lib/portal-paths";
import { fetchStaffApi } from "@/lib/staff-api";

/** The path keeps the cookies away from the public pages. */
async function relayCookies(response: Response): Promise<void> {
  const cookieStore = await cookies();
  for (const { name, value, maxAge, secure } of parseSetCookie(response.headers.getSetCookie())) {
    cookieStore.set(name, value, {
      maxAge,
      secure,
      httpOnly: true,
      sameSite: "lax",
      path: PORTAL_PATH,
    });
  }
}

export async function signIn(input: SignInInput): Promise<ApiResult<never>> {
  const result = await fetchStaffApi({
    method: "POST",
    path: "/api/auth/sign-in/email",
    body: input,
  });
  if (result.error) return result;
  await relayCookies(result.data);
  redirect(STATUS_PATH);
}

export async function signOut(): Promise<ApiResult<never>> {
  const result = await fetchStaffApi({ method: "POST", path: "/api/auth/sign-out", body: {} });
  if (result.error?.code === "unauthorized") redirect(SIGN_IN_PATH);
  if (result.error) return result;
  await relayCookies(result.data);
  redirect(SIGN_IN_PATH);
}
