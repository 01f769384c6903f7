import { webUrlSchema } from "@leylek/shared";
import { addHours } from "date-fns/addHours";
import { addSeconds } from "date-fns/addSeconds";
import { type CryptoKey, importPKCS8, SignJWT } from "jose";
import * as z from "zod";

import type { Credential } from "./credential-cache";
import { TransportError } from "./transport-error";

const MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const TOKEN_REQUEST_TIMEOUT_MS = 10_000;
const RENEWAL_MARGIN_SECONDS = 300;

const serviceAccountFileSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string(),
  token_uri: webUrlSchema,
});

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface ServiceAccount {
  projectId: string;
  clientEmail: string;
  privateKey: CryptoKey;
  tokenUri: string;
}

/** @throws when `json` is not the key file of a Google service account. */
export async function parseServiceAccount(json: string): Promise<ServiceAccount> {
  const file = serviceAccountFileSchema.parse(JSON.parse(json));
  return {
    projectId: file.project_id,
    clientEmail: file.client_email,
    privateKey: await importPKCS8(file.private_key, "RS256"),
    tokenUri: file.token_uri,
  };
}

function signAssertion(account: ServiceAccount, now: Date): Promise<string> {
  return new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(account.clientEmail)
    .setAudience(account.tokenUri)
    .setIssuedAt(now)
    .setExpirationTime(addHours(now, 1))
    .sign(account.privateKey);
}

/** @throws TransportError when `account.tokenUri` returns no access token. */
export async function requestAccessToken(account: ServiceAccount, now: Date): Promise<Credential> {
  const assertion = await signAssertion(account, now);
  const response = await fetch(account.tokenUri, {
    method: "POST",
    body: new URLSearchParams({ grant_type: JWT_BEARER_GRANT_TYPE, assertion }),
    signal: AbortSignal.timeout(TOKEN_REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new TransportError("token_uri is unreachable", { cause });
  });

  try {
    const token = tokenResponseSchema.parse(await response.json());
    const renewAt = addSeconds(now, token.expires_in - RENEWAL_MARGIN_SECONDS);
    return { bearerToken: token.access_token, renewAt };
  } catch (cause) {
    throw new TransportError(`token_uri answered ${response.status} without a token`, { cause });
  }
}
