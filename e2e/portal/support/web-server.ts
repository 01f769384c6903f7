import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";

import { REPOSITORY_DIRECTORY } from "@leylek/launcher/settings";

const WEB_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "projects/web/");
// A signal sent to `npm start` would not reach the server, so this runs Next's command directly.
const NEXT_COMMAND_PATH = createRequire(WEB_DIRECTORY).resolve("next/dist/bin/next");

export async function buildWeb() {
  await promisify(execFile)("npm", ["run", "build"], { cwd: WEB_DIRECTORY });
}

/** Serves the production build at `webUrl`. */
export function spawnWebServer({ webUrl, apiUrl }) {
  const { hostname, port } = new URL(webUrl);
  const child = spawn(
    process.execPath,
    [NEXT_COMMAND_PATH, "start", "--hostname", hostname, "--port", port],
    {
      cwd: WEB_DIRECTORY,
      env: { ...process.env, NEXT_TELEMETRY_DISABLED: "1", WEB_URL: webUrl, API_URL: apiUrl },
      stdio: ["ignore", "ignore", "pipe"],
    },
  );
  const exit = once(child, "exit");
  const logChunks = [];
  child.stderr.on("data", (chunk) => logChunks.push(chunk));

  return {
    /** Returns the error output since the last call. */
    takeErrorLog: () => logChunks.splice(0).join(""),
    async stop() {
      child.kill("SIGKILL");
      await exit;
    },
  };
}
