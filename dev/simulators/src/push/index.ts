import { generateKeyPair, type KeyObject } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import type { PushPlatform } from "@leylek/shared";

import { APNS_KEY_ID, APNS_TEAM_ID, APNS_TOPIC, createApnsProtocol } from "./apns-protocol";
import { createFcmProtocol, FCM_PROJECT_ID } from "./fcm-protocol";
import { SERVICE_ACCOUNT_EMAIL, startOauthServer } from "./oauth-server";
import { type PushService, startPushService } from "./push-service";
import type { ReceivedPush } from "./types";

const generateKeys = promisify(generateKeyPair);

interface PushSimulatorOptions {
  /** The server's clock, against which credentials expire. Defaults to the system clock. */
  clock?: { getNow: () => Date };
  /** Called for each accepted message. */
  onMessage?: (push: ReceivedPush) => void;
}

interface PushSimulator extends Record<PushPlatform, PushService> {
  /** The server's APNS_* and FCM_* variables. */
  environment: Record<string, string>;
  /** The accepted messages of both platforms, oldest first. */
  messages: ReceivedPush[];
  /** Also deletes the key files. */
  stop: () => Promise<void>;
}

function exportPrivateKey(privateKey: KeyObject): string | Buffer {
  return privateKey.export({ type: "pkcs8", format: "pem" });
}

/** Starts APNs, FCM and Google's OAuth endpoint on free loopback ports, with new keys. */
export async function startPushSimulator({
  clock = { getNow: () => new Date() },
  onMessage,
}: PushSimulatorOptions = {}): Promise<PushSimulator> {
  const messages: ReceivedPush[] = [];
  function recordMessage(push: ReceivedPush): void {
    messages.push(push);
    onMessage?.(push);
  }

  const apnsKeys = await generateKeys("ec", { namedCurve: "P-256" });
  const fcmKeys = await generateKeys("rsa", { modulusLength: 2048 });
  const oauthServer = await startOauthServer(fcmKeys.publicKey, clock.getNow);
  const apnsProtocol = createApnsProtocol(apnsKeys.publicKey, clock.getNow);
  const fcmProtocol = createFcmProtocol(oauthServer.isAccessTokenValid);
  const ios = await startPushService(apnsProtocol, recordMessage);
  const android = await startPushService(fcmProtocol, recordMessage);

  const keyDirectory = await mkdtemp(path.join(tmpdir(), "leylek-push-"));
  const environment = {
    APNS_KEY_FILE: path.join(keyDirectory, "apns-key.p8"),
    APNS_KEY_ID,
    APNS_TEAM_ID,
    APNS_TOPIC,
    APNS_ORIGIN: ios.origin,
    FCM_SERVICE_ACCOUNT_FILE: path.join(keyDirectory, "service-account.json"),
    FCM_ORIGIN: android.origin,
  };
  const serviceAccount = {
    type: "service_account",
    project_id: FCM_PROJECT_ID,
    client_email: SERVICE_ACCOUNT_EMAIL,
    private_key: exportPrivateKey(fcmKeys.privateKey),
    token_uri: oauthServer.tokenUri,
  };
  await writeFile(environment.APNS_KEY_FILE, exportPrivateKey(apnsKeys.privateKey));
  await writeFile(environment.FCM_SERVICE_ACCOUNT_FILE, JSON.stringify(serviceAccount));

  return {
    environment,
    messages,
    ios,
    android,
    async stop() {
      await Promise.all([ios.stop(), android.stop(), oauthServer.stop()]);
      await rm(keyDirectory, { recursive: true, force: true });
    },
  };
}
