import { errorResponseSchema } from "@leylek/shared";
import { isAxiosError } from "axios";

/** Returns the server's error code, or null when the answer did not come from the server. */
export function getApiErrorCode(error: unknown): string | null {
  if (!isAxiosError(error)) return null;
  return errorResponseSchema.safeParse(error.response?.data).data?.error.code ?? null;
}

export function isFlightNotFoundError(error: unknown): boolean {
  return getApiErrorCode(error) === "flight_not_found";
}
