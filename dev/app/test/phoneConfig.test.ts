import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { beforeAll, expect, it } from "vitest";

const APP_DIRECTORY = path.join(import.meta.dirname, "../../../projects/app");

let config;
let manifest;

beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      cwd: APP_DIRECTORY,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        GOOGLE_SERVICES_FILE: "./google-services.json",
      },
    },
  );
  config = JSON.parse(stdout);
  manifest = config._internal.modResults.android.manifest.manifest;
});

it.each([
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.google.android.gms.permission.AD_ID",
])("removes %s from the Android manifest", (permission) => {
  expect(manifest["uses-permission"]).toContainEqual({
    $: { "android:name": permission, "tools:node": "remove" },
  });
});

it.each([
  ["firebase_messaging_auto_init_enabled", { "android:value": "false" }],
  [
    "com.google.firebase.messaging.default_notification_channel_id",
    { "android:value": "flight-alerts" },
  ],
  [
    "com.google.firebase.messaging.default_notification_icon",
    { "android:resource": "@drawable/notification_icon" },
  ],
])("sets %s in the Android manifest", (name, expectedAttributes) => {
  expect(manifest.application[0]["meta-data"]).toContainEqual({
    $: { "android:name": name, ...expectedAttributes },
  });
});

it("takes the Firebase project from GOOGLE_SERVICES_FILE", () => {
  expect(config.android.googleServicesFile).toBe("./google-services.json");
});

it("entitles the iOS app to push notifications", () => {
  expect(config.ios.entitlements).toHaveProperty("aps-environment");
});

it("declares no use of location or tracking on iOS", () => {
  expect(Object.keys(config.ios.infoPlist).join()).not.toMatch(/NSLocation|NSUserTracking/);
});
