import "server-only";

import { IDEMPOTENCY_KEY_HEADER, staffErrorResponseSchema } from "@leylek/shared/staff";
import { refresh } from "next/cache";
import { cookies } from "next/headers";
import { notFound, redirect } from "next/navigation";
import type * as z from "zod";

import { fetchApi } from "./api";
import { type ApiResult, UNREACHABLE_RESULT } from "./api-result";
import { parseConfig } from "./config";
import { SIGN_IN_PATH } from "./portal-paths";
import type { SaveResult, SaveTarget } from "./save-target";

interface StaffRequest {
  method?: "POST" | "PUT" | "DELETE";
  path: string;
  headers?: Record<string, string>;
  /** A Blob is sent as bytes, and anything else as JSON. */
  body?: object;
}

/** Calls the server with the browser's session. A refusal or a failure gives an error result. */
export async function fetchStaffApi(request: StaffRequest): Promise<ApiResult<Response>> {
  const { method = "GET", path, body } = request;
  const isFile = body instanceof Blob;
  const headers = {
    ...request.headers,
    cookie: (await cookies()).toString(),
    origin: parseConfig(process.env).webOrigin,
    "content-type": isFile ? "application/octet-stream" : "application/json",
  };
  try {
    const response = await fetchApi(path, {
      method,
      headers,
      body: isFile ? body : JSON.stringify(body),
    });
    if (response.ok) return { data: response, error: null };
    return { data: null, error: staffErrorResponseSchema.parse(await response.json()).error };
  } catch (error) {
    console.error(new Error(`${method} ${path} failed`, { cause: error }));
    return UNREACHABLE_RESULT;
  }
}

export async function fetchStaffData<Data>(
  request: StaffRequest,
  schema: z.ZodType<Data>,
): Promise<ApiResult<Data>> {
  const { data: response, error } = await fetchStaffApi(request);
  if (error) return { data: null, error };
  return { data: schema.parse(response.status === 204 ? null : await response.json()), error };
}

/** For a page: an error leads to the sign-in page, the not-found page or the error page. */
export async function loadStaffData<Data>(path: string, schema: z.ZodType<Data>): Promise<Data> {
  const result = await fetchStaffData({ path }, schema);
  if (!result.error) return result.data;
  if (result.error.code === "unauthorized") redirect(SIGN_IN_PATH);
  if (result.error.code === "not_found") notFound();
  throw new Error(`GET ${path} failed with ${result.error.code}`);
}

/** For an action. After a save or an edit conflict, the page is rendered with the stored data. */
export async function writeStaffData<Data>(
  request: StaffRequest,
  schema: z.ZodType<Data>,
): Promise<ApiResult<Data>> {
  const result = await fetchStaffData(request, schema);
  if (!result.error || result.error.code === "edit_conflict") refresh();
  return result;
}

export function getRecordPath(collection: string, id: string): string {
  return `/staff/${collection}/${encodeURIComponent(id)}`;
}

/**
 * Creates or updates `target`. An earlier attempt whose response was lost may have created a new
 * record already, and `body` is then saved as an update, which keeps what was typed since.
 */
export async function saveStaffRecord<Data>(
  {
    collection,
    target,
    body,
  }: { collection: string; target: SaveTarget; body: { version: number } },
  schema: z.ZodType<Data>,
): Promise<SaveResult<Data>> {
  const update: StaffRequest = { method: "PUT", path: getRecordPath(collection, target.id), body };
  if (!target.isNew) return writeStaffData(update, schema);

  const { data: response, error } = await fetchStaffApi({
    method: "POST",
    path: `/staff/${collection}`,
    headers: { [IDEMPOTENCY_KEY_HEADER]: target.id },
    body,
  });
  if (error) return { data: null, error };
  const createdRecord = schema.parse(await response.json());
  const isRepeatedCreate = response.status !== 201;
  if (isRepeatedCreate) return { ...(await writeStaffData(update, schema)), createdRecord };
  refresh();
  return { data: createdRecord, error: null };
}
