import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { startListener } from "@leylek/fixtures/listener";
import { REPOSITORY_DIRECTORY } from "@leylek/launcher/settings";
import express from "express";

const DEV_APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev/app");
const OUTPUT_DIRECTORY = path.join(DEV_APP_DIRECTORY, "dist");

/** The address of a running Metro, such as that of `npm run dev`. It replaces the build. */
const { PREVIEW_URL } = process.env;

export async function buildPreview() {
  if (PREVIEW_URL) return;
  await promisify(execFile)("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

export async function startPreviewServer() {
  if (PREVIEW_URL) return { url: PREVIEW_URL, stop: async () => {} };
  const app = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: OUTPUT_DIRECTORY }));
  return startListener(app);
}
