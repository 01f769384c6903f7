import type { DeviceErrorCode } from "@leylek/shared";

export const PUSH_REFUSAL_CODES: (DeviceErrorCode | "invalid_request")[] = [
  "device_not_registered",
  "flight_not_found",
  "tag_limit_reached",
  "push_unavailable",
  "invalid_request",
];

type PushRefusalCode = (typeof PUSH_REFUSAL_CODES)[number];

/** The server has refused a request, so repeating it unchanged would not help. */
export class PushRefusalError extends Error {
  readonly code: PushRefusalCode;

  constructor(code: PushRefusalCode) {
    super(`The server refused a device request with code "${code}"`);
    this.code = code;
  }
}
