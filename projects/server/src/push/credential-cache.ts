import type { Clock } from "../context";

export interface Credential {
  bearerToken: string;
  renewAt: Date;
}

interface CredentialCache {
  /** Renews the credential when it is due, or when it is the `rejectedToken` of a failed request. */
  getBearerToken: (rejectedToken?: string) => Promise<string>;
}

/** Concurrent callers share one call of `createCredential`. */
export function createCredentialCache(
  clock: Clock,
  createCredential: () => Promise<Credential>,
): CredentialCache {
  let credential: Credential | undefined;
  let renewal: Promise<Credential> | undefined;

  async function renewCredential(): Promise<Credential> {
    try {
      credential = await createCredential();
      return credential;
    } finally {
      renewal = undefined;
    }
  }

  return {
    async getBearerToken(rejectedToken) {
      if (credential?.bearerToken === rejectedToken) credential = undefined;
      if (credential && clock.getNow() < credential.renewAt) return credential.bearerToken;
      renewal ??= renewCredential();
      return (await renewal).bearerToken;
    },
  };
}
