import { deviceRegistrationSchema, notifiedStateSchema, tagRequestSchema } from "@leylek/shared";
import { millisecondsInMinute } from "date-fns/constants";
import { json, type Request, type RequestHandler, Router } from "express";
import { rateLimit } from "express-rate-limit";
import * as z from "zod";

import type { AlertService } from "../alerts/alert-service";
import { DeviceError } from "../alerts/device-error";
import { deleteDevice, registerDevice } from "../alerts/device-store";
import { addTag, removeTag } from "../alerts/tag-store";
import type { ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import { parseInput } from "../http/parse-input";

const MAX_BODY_BYTES = 2048;
const MAX_DEVICE_REQUESTS_PER_MINUTE = 120;
// Thousands of travellers share the few addresses of the airport's Wi-Fi.
const MAX_ADDRESS_REGISTRATIONS_PER_MINUTE = 2000;
const MAX_ADDRESS_REQUESTS_PER_MINUTE = 10_000;

const deviceIdSchema = z.uuid();
export const tagParametersSchema = z.object({ flightId: z.string().regex(/^[\w-]{1,64}$/) });

// PostgreSQL's jsonb refuses NUL and unpaired surrogates.
const printableTextSchema = z.string().regex(/^[^\p{Cc}\p{Cs}]*$/u, "expected printable text");
const tagBodySchema = tagRequestSchema.extend({
  lastSeenState: notifiedStateSchema
    .extend({ gate: printableTextSchema.nullable(), carousel: printableTextSchema.nullable() })
    .optional(),
});

/** @throws HttpError 401 unless the bearer token is a UUID. */
function getDeviceId(request: Request): string {
  const bearerToken = /^bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const deviceId = deviceIdSchema.safeParse(bearerToken).data;
  if (deviceId) return deviceId.toLowerCase();
  throw new HttpError(401, "unauthorized", 'Authorization must be "Bearer <deviceId>", a UUID');
}

/** Without `getKey`, requests are counted by client address. */
function limitRequestsPerMinute(
  limit: number,
  getKey?: (request: Request) => string,
): RequestHandler {
  return rateLimit({
    windowMs: millisecondsInMinute,
    limit,
    keyGenerator: getKey,
    // These checks print client addresses, and any client can trigger them with a header.
    validate: { ip: false, xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) => {
      next(new HttpError(429, "rate_limited", `At most ${limit} requests a minute are allowed`));
    },
  });
}

export function createDeviceRouter(
  { database, clock }: ServerContext,
  { senders, queue }: AlertService,
): Router {
  const router = Router();
  const parseJsonBody = json({ limit: MAX_BODY_BYTES });
  const limitRegistrations = limitRequestsPerMinute(MAX_ADDRESS_REGISTRATIONS_PER_MINUTE);
  // A client chooses its device id. This limit comes first, so it also bounds the ids in memory.
  router.use(limitRequestsPerMinute(MAX_ADDRESS_REQUESTS_PER_MINUTE));
  router.use(limitRequestsPerMinute(MAX_DEVICE_REQUESTS_PER_MINUTE, getDeviceId));

  router.put("/", limitRegistrations, parseJsonBody, async (request, response) => {
    const registration = parseInput(deviceRegistrationSchema, request.body);
    const { platform } = registration;
    if (!senders.has(platform)) {
      throw new DeviceError("push_unavailable", `No push credentials for platform "${platform}"`);
    }
    await registerDevice(database, getDeviceId(request), registration, clock.getNow());
    response.status(204).end();
  });

  router.delete("/", async (request, response) => {
    await deleteDevice(database, getDeviceId(request));
    response.status(204).end();
  });

  router.put("/tags/:flightId", parseJsonBody, async (request, response) => {
    const { flightId } = parseInput(tagParametersSchema, request.params);
    const body = parseInput(tagBodySchema, request.body);
    const deviceId = getDeviceId(request);
    await addTag(database, queue, { ...body, deviceId, flightId }, clock.getNow());
    response.status(204).end();
  });

  router.delete("/tags/:flightId", async (request, response) => {
    const { flightId } = parseInput(tagParametersSchema, request.params);
    await removeTag(database, { deviceId: getDeviceId(request), flightId });
    response.status(204).end();
  });

  return router;
}
