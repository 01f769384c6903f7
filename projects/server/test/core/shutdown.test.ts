import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { createTestClock } from "@leylek/fixtures/factories";
import { createTestDatabase } from "@leylek/launcher/database";
import { startFeedSimulator } from "@leylek/simulators/feed";
import { expect, it, onTestFinished } from "vitest";

const ENTRY_PATH = fileURLToPath(new URL("../../src/index.ts", import.meta.url));

it("exits with code 0 on SIGTERM during a feed read", { timeout: 120_000 }, async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const feed = await startFeedSimulator({ clock: createTestClock(), rows: [] });
  onTestFinished(feed.stop);
  feed.setFailure({ mode: "slow", delayMs: 600_000 });
  const serverProcess = spawn(process.execPath, ["--import", "tsx", ENTRY_PATH], {
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      HOST: "127.0.0.1",
      PORT: "0",
      PUBLIC_URL: "https://api.leylek.example",
      WEB_URL: "https://leylek.example",
      AUTH_SECRET: randomBytes(32).toString("hex"),
      FEED_URL: feed.url,
    },
  });
  onTestFinished(() => serverProcess.kill("SIGKILL"));
  await expect.poll(() => feed.requests.length, { timeout: 90_000 }).toBeGreaterThan(0);

  serverProcess.kill("SIGTERM");

  const [exitCode] = await once(serverProcess, "exit");
  expect(exitCode).toBe(0);
});
