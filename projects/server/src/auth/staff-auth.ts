import { toAirportIsoTime } from "@leylek/shared";
import { MAX_PASSWORD_LENGTH, type SignInInput, type StaffSession } from "@leylek/shared/staff";
import { betterAuth } from "better-auth";
import { isAPIError } from "better-auth/api";
import { secondsInHour } from "date-fns/constants";

import type { ServerContext } from "../context";

export const COOKIE_PREFIX = "leylek";
const SESSION_DURATION_SECONDS = 12 * secondsInHour;

export interface StaffAuth {
  /** Returns the Set-Cookie values of the new session, or null for wrong credentials. */
  signIn: (credentials: SignInInput) => Promise<string[] | null>;
  /** Returns the Set-Cookie values that remove the session's cookies. */
  signOut: (cookieHeader?: string) => Promise<string[]>;
  findSession: (cookieHeader?: string) => Promise<StaffSession | null>;
}

/** better-auth receives no request header but Cookie, so it cannot store a client's address. */
export function createStaffAuth({ config, database, logger }: ServerContext): StaffAuth {
  const { api } = betterAuth({
    // The browser holds the cookies for the web project, whose scheme decides if they are Secure.
    baseURL: config.WEB_URL,
    secret: config.AUTH_SECRET,
    database: { db: database, type: "postgres" },
    emailAndPassword: {
      enabled: true,
      disableSignUp: true,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
    },
    user: { modelName: "staffUsers" },
    account: { modelName: "staffCredentials" },
    verification: { modelName: "staffVerifications" },
    session: {
      modelName: "staffSessions",
      expiresIn: SESSION_DURATION_SECONDS,
      disableSessionRefresh: true,
    },
    advanced: { cookiePrefix: COOKIE_PREFIX, ipAddress: { disableIpTracking: true } },
    telemetry: { enabled: false },
    logger: { log: (level, message) => logger[level]({ reason: message }, "staff authentication") },
  });

  return {
    async signIn(credentials) {
      try {
        const { headers } = await api.signInEmail({ body: credentials, returnHeaders: true });
        return headers.getSetCookie();
      } catch (error) {
        if (isAPIError(error) && error.body?.code === "INVALID_EMAIL_OR_PASSWORD") return null;
        throw error;
      }
    },

    async signOut(cookie = "") {
      const { headers } = await api.signOut({
        headers: new Headers({ cookie }),
        returnHeaders: true,
      });
      return headers.getSetCookie();
    },

    async findSession(cookie = "") {
      const result = await api.getSession({ headers: new Headers({ cookie }) });
      if (!result) return null;
      const { user, session } = result;
      return { name: user.name, email: user.email, expiresAt: toAirportIsoTime(session.expiresAt) };
    },
  };
}
