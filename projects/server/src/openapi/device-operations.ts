import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { deviceRegistrationSchema, MAX_SAVED_FLIGHT_COUNT, tagRequestSchema } from "@leylek/shared";

import { tagParametersSchema } from "../routes/device";
import { describeError, describeJson } from "./responses";

export const DEVICE_SECURITY_SCHEME_NAME = "deviceId";

const DEVICE_SECURITY = [{ [DEVICE_SECURITY_SCHEME_NAME]: [] }];

const DEVICE_RESPONSES = {
  204: { description: "Success, also when the request is repeated." },
  401: describeError("unauthorized"),
  429: describeError("rate_limited"),
};

const BODY_ERRORS = { 400: describeError("invalid_request"), 413: describeError("body_too_large") };

export const DEVICE_OPERATIONS: RouteConfig[] = [
  {
    method: "put",
    path: "/device",
    operationId: "registerDevice",
    summary: "Register a device, or update its push token and preferences",
    security: DEVICE_SECURITY,
    request: { body: { required: true, content: describeJson(deviceRegistrationSchema) } },
    responses: { ...DEVICE_RESPONSES, ...BODY_ERRORS, 503: describeError("push_unavailable") },
  },
  {
    method: "delete",
    path: "/device",
    operationId: "deleteDevice",
    summary: "Delete a device and its tags",
    security: DEVICE_SECURITY,
    responses: DEVICE_RESPONSES,
  },
  {
    method: "put",
    path: "/device/tags/{flightId}",
    operationId: "addTag",
    summary: "Subscribe a device to a flight's alerts",
    description:
      `A device has at most ${MAX_SAVED_FLIGHT_COUNT} tags. A new tag is compared at once with ` +
      "`lastSeenState`, which defaults to the flight's current state.",
    security: DEVICE_SECURITY,
    request: {
      params: tagParametersSchema,
      body: { required: true, content: describeJson(tagRequestSchema) },
    },
    responses: {
      ...DEVICE_RESPONSES,
      ...BODY_ERRORS,
      404: describeError("device_not_registered", "flight_not_found"),
      409: describeError("tag_limit_reached"),
    },
  },
  {
    method: "delete",
    path: "/device/tags/{flightId}",
    operationId: "removeTag",
    summary: "Unsubscribe a device from a flight's alerts",
    security: DEVICE_SECURITY,
    request: { params: tagParametersSchema },
    responses: { ...DEVICE_RESPONSES, 400: describeError("invalid_request") },
  },
];
