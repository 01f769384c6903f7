import type { DeviceErrorCode } from "@leylek/shared";

import { HttpError } from "../http/http-error";

const HTTP_STATUSES: Record<DeviceErrorCode, number> = {
  device_not_registered: 404,
  flight_not_found: 404,
  tag_limit_reached: 409,
  push_unavailable: 503,
};

/** An error of the device routes whose code the app reacts to. */
export class DeviceError extends HttpError {
  constructor(code: DeviceErrorCode, message: string) {
    super(HTTP_STATUSES[code], code, message);
  }
}
