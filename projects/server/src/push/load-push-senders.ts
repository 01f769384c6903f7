import { readFile } from "node:fs/promises";

import { type PushPlatform, pushPlatformSchema } from "@leylek/shared";
import { importPKCS8 } from "jose";

import { type Config, ConfigError } from "../config";
import type { ServerContext } from "../context";
import { createApnsSender } from "./apns-sender";
import { createFcmSender } from "./fcm-sender";
import type { Http2Client } from "./http2-client";
import type { PushSender, PushSenders } from "./push-sender";
import { parseServiceAccount } from "./service-account";

const APNS_VARIABLES = ["APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID", "APNS_TOPIC"] as const;

interface SenderContext extends Pick<ServerContext, "config" | "logger" | "clock"> {
  createClient: (origin: string) => Http2Client;
}

interface KeyFile<Key> {
  variable: keyof Config;
  filePath: string;
  expectedContent: string;
  parseKey: (content: string) => Promise<Key>;
}

// The parser's error is not passed on, because its message can quote the private key.
async function readKeyFile<Key>(keyFile: KeyFile<Key>): Promise<Key> {
  const { variable, filePath, expectedContent } = keyFile;
  const content = await readFile(filePath, "utf8").catch(() => {
    throw new ConfigError(`${variable} must name a readable file, received "${filePath}"`);
  });
  return keyFile.parseKey(content.trim()).catch(() => {
    throw new ConfigError(`${variable} must name ${expectedContent}, received "${filePath}"`);
  });
}

async function loadApnsSender({
  config,
  clock,
  createClient,
}: SenderContext): Promise<PushSender | null> {
  const { APNS_KEY_FILE: filePath, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId } = config;
  const { APNS_TOPIC: topic, APNS_ORIGIN: origin } = config;
  if (!filePath || !keyId || !teamId || !topic) {
    const definedVariable = APNS_VARIABLES.find((name) => config[name]);
    if (!definedVariable) return null;
    const lines = APNS_VARIABLES.filter((name) => !config[name]).map(
      (name) => `${name} is required when ${definedVariable} is set`,
    );
    throw new ConfigError(lines.join("\n"));
  }

  const privateKey = await readKeyFile({
    variable: "APNS_KEY_FILE",
    filePath,
    expectedContent: "a .p8 file with an ES256 private key",
    parseKey: (pem) => importPKCS8(pem, "ES256"),
  });
  return createApnsSender(
    { client: createClient(origin), privateKey, keyId, teamId, topic },
    clock,
  );
}

async function loadFcmSender({
  config,
  clock,
  createClient,
}: SenderContext): Promise<PushSender | null> {
  if (!config.FCM_SERVICE_ACCOUNT_FILE) return null;
  const serviceAccount = await readKeyFile({
    variable: "FCM_SERVICE_ACCOUNT_FILE",
    filePath: config.FCM_SERVICE_ACCOUNT_FILE,
    expectedContent: "a JSON file with project_id, client_email, token_uri and an RSA private_key",
    parseKey: parseServiceAccount,
  });
  return createFcmSender({ client: createClient(config.FCM_ORIGIN), serviceAccount }, clock);
}

/**
 * Creates a sender for each platform with credentials and logs the others. It opens no connection.
 * @throws ConfigError for incomplete credentials or an unusable key file.
 */
export async function loadPushSenders(context: SenderContext): Promise<PushSenders> {
  const { logger } = context;
  const loaders = { ios: loadApnsSender, android: loadFcmSender };
  const senders = new Map<PushPlatform, PushSender>();
  for (const platform of pushPlatformSchema.options) {
    const sender = await loaders[platform](context);
    if (sender) senders.set(platform, sender);
    else logger.warn({ platform }, "push credentials are not set, so registration is refused");
  }
  return senders;
}
