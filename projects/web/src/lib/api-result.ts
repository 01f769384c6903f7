import type { StaffErrorResponse } from "@leylek/shared/staff";
import { unstable_rethrow } from "next/navigation";

export type ApiError = StaffErrorResponse["error"];

export type ApiResult<Data> = { data: Data; error: null } | { data: null; error: ApiError };

export const UNREACHABLE_RESULT = {
  data: null,
  error: {
    code: "unreachable",
    message: "The server can’t be reached. Check your connection and try again.",
  },
} satisfies ApiResult<never>;

/** Calls a server action from the browser. A failed request gives a result instead of throwing. */
export async function callAction<Result extends ApiResult<unknown>>(
  action: () => Promise<Result>,
): Promise<Result | { data: null; error: ApiError }> {
  try {
    return await action();
  } catch (error) {
    unstable_rethrow(error);
    console.error(error);
    return UNREACHABLE_RESULT;
  }
}
