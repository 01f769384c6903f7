import { hash } from "node:crypto";

import { type SignInInput, signInInputSchema } from "@leylek/shared/staff";
import cookieParser from "cookie-parser";
import { millisecondsInDay, secondsInMinute } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { json, type Response, Router } from "express";
import pLimit from "p-limit";

import { type AttemptSource, clearAttempts, recordAttempt } from "../auth/sign-in-throttle";
import { disableCaching, requireOrigin, requireSession } from "../auth/staff-access";
import { COOKIE_PREFIX, type StaffAuth } from "../auth/staff-auth";
import type { ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import { rejectUnknownRoute } from "../middleware/error-handler";
import { parseStaffInput, sendFieldErrors } from "../staff/staff-input";

const KNOWN_BROWSER_DURATION_MS = 365 * millisecondsInDay;
const MAX_QUEUED_ATTEMPT_COUNT = 50;

function rejectAttempt(response: Response, retryAfterSeconds: number): never {
  response.setHeader("Retry-After", retryAfterSeconds);
  const minuteCount = Math.ceil(retryAfterSeconds / secondsInMinute);
  const message = `Too many sign-in attempts. Try again in ${minuteCount} min.`;
  throw new HttpError(429, "too_many_attempts", message);
}

/** Exposes only sign-in and sign-out of better-auth's endpoints. */
export function createAuthRouter(
  { config, clock, database }: ServerContext,
  auth: StaffAuth,
): Router {
  const isSecure = config.WEB_URL.startsWith("https:");
  const knownBrowserCookieName = `${isSecure ? "__Secure-" : ""}${COOKIE_PREFIX}.known_browser`;
  // Hashing a password occupies a libuv thread, and flight responses need those for compression.
  const queueAttempt = pLimit(1);

  async function attemptSignIn(
    credentials: SignInInput,
    source: AttemptSource,
    response: Response,
  ): Promise<void> {
    const now = clock.getNow();
    const blockedUntil = await recordAttempt(database, source, now);
    if (blockedUntil) {
      rejectAttempt(response, differenceInSeconds(blockedUntil, now, { roundingMethod: "ceil" }));
    }
    const sessionCookies = await auth.signIn(credentials);
    if (!sessionCookies) {
      throw new HttpError(401, "invalid_credentials", "The email or the password is not right.");
    }
    await clearAttempts(database, source);
    response
      .append("Set-Cookie", sessionCookies)
      .cookie(knownBrowserCookieName, source.accountKey, {
        signed: true,
        httpOnly: true,
        sameSite: "lax",
        secure: isSecure,
        maxAge: KNOWN_BROWSER_DURATION_MS,
      });
  }

  const router = Router();
  router.use(disableCaching, requireOrigin(config.WEB_URL));
  router.use(cookieParser(config.AUTH_SECRET), json({ limit: "4kb" }));

  router.post("/sign-in/email", async (request, response) => {
    const credentials = parseStaffInput(signInInputSchema, request.body);
    const accountKey = hash("sha256", credentials.email);
    const signedCookies = request.signedCookies as Record<string, unknown>;
    const isKnownBrowser = signedCookies[knownBrowserCookieName] === accountKey;
    const source = { accountKey, isKnownBrowser };

    if (isKnownBrowser) {
      await attemptSignIn(credentials, source, response);
    } else if (queueAttempt.pendingCount < MAX_QUEUED_ATTEMPT_COUNT) {
      await queueAttempt(attemptSignIn, credentials, source, response);
    } else {
      rejectAttempt(response, secondsInMinute);
    }
    response.json({});
  });

  router.post("/sign-out", requireSession(auth), async (request, response) => {
    response.append("Set-Cookie", await auth.signOut(request.headers.cookie)).json({});
  });

  return router.use(rejectUnknownRoute, sendFieldErrors);
}
