import { type KeyObject, randomUUID } from "node:crypto";

import { startListener } from "@leylek/fixtures/listener";
import { addSeconds } from "date-fns/addSeconds";
import { secondsInHour } from "date-fns/constants";
import express from "express";
import { jwtVerify } from "jose";
import * as z from "zod";

export const SERVICE_ACCOUNT_EMAIL = "push@leylek-simulator.example";

const MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";

const tokenRequestSchema = z.object({
  grant_type: z.literal("urn:ietf:params:oauth:grant-type:jwt-bearer"),
  assertion: z.string(),
});

interface OauthServer {
  tokenUri: string;
  isAccessTokenValid: (accessToken: string) => boolean;
  stop: () => Promise<void>;
}

/** Exchanges an RS256 assertion of the service account for an access token that lasts 1 h. */
export async function startOauthServer(
  publicKey: KeyObject,
  getNow: () => Date,
): Promise<OauthServer> {
  const expiryTimes = new Map<string, Date>();
  const app = express();
  const listener = await startListener(app, {});
  const tokenUri = `${listener.url}/token`;

  function verifyAssertion(assertion: string): Promise<boolean> {
    return jwtVerify(assertion, publicKey, {
      algorithms: ["RS256"],
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: tokenUri,
      requiredClaims: ["iat", "exp"],
      currentDate: getNow(),
    }).then(
      ({ payload }) => payload.scope === MESSAGING_SCOPE,
      () => false,
    );
  }

  app.post("/token", express.urlencoded(), async (request, response) => {
    const assertion = tokenRequestSchema.safeParse(request.body).data?.assertion;
    if (!assertion || !(await verifyAssertion(assertion))) {
      response.status(400).json({ error: "invalid_grant" });
      return;
    }
    const accessToken = randomUUID();
    expiryTimes.set(accessToken, addSeconds(getNow(), secondsInHour));
    response.json({ access_token: accessToken, expires_in: secondsInHour, token_type: "Bearer" });
  });

  return {
    tokenUri,
    isAccessTokenValid(accessToken) {
      const expiresAt = expiryTimes.get(accessToken);
      return expiresAt !== undefined && getNow() < expiresAt;
    },
    stop: listener.stop,
  };
}
