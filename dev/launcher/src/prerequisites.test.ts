import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { startListener } from "@leylek/fixtures/listener";
import { afterEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { findChromium } from "./chromium";
import { checkPorts, findFreePort } from "./ports";
import { checkPostgres } from "./postgres-check";
import { readSettings } from "./settings";

afterEach(() => vi.unstubAllEnvs());

async function writeTemporaryFile(fileName, content = "") {
  const directory = await mkdtemp(path.join(tmpdir(), "leylek-launcher-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

describe("readSettings", () => {
  it.each([
    [undefined, "from-file"],
    ["", "from-file"],
    ["from-shell", "from-shell"],
  ])("resolves the shell value %j to %j", async (shellValue, expectedValue) => {
    vi.stubEnv("DEV_HOST", shellValue);
    const filePath = await writeTemporaryFile(".env", "DEV_HOST=from-file");

    expect(readSettings(filePath).DEV_HOST).toBe(expectedValue);
  });
});

describe("checkPostgres", () => {
  it("accepts the server that the tests use", async () => {
    await expect(checkPostgres()).resolves.toBeUndefined();
  });

  it("names the address and DATABASE_URL, but not the password, when nothing listens", async () => {
    const port = await findFreePort();
    vi.stubEnv("DATABASE_URL", `postgres://leylek:secret@127.0.0.1:${port}/leylek_dev`);

    const { message } = await checkPostgres().catch((error) => error);

    expect(message).toContain(`PostgreSQL cannot be reached at 127.0.0.1:${port}`);
    expect(message).toContain("DATABASE_URL");
    expect(message).not.toContain("secret");
  });

  it.each(["localhost:5432", "postgres://localhost", "postgres://localhost:port/leylek"])(
    "rejects the DATABASE_URL %s",
    async (databaseUrl) => {
      vi.stubEnv("DATABASE_URL", databaseUrl);

      await expect(checkPostgres()).rejects.toThrow("DATABASE_URL is not the URL of a database");
    },
  );
});

describe("checkPorts", () => {
  it("names a port that is in use and DEV_PORT_OFFSET", async () => {
    const { port, stop } = await startListener((_request, response) => response.end());
    onTestFinished(stop);

    await expect(checkPorts([port], "127.0.0.1")).rejects.toThrow(
      new RegExp(`Port ${port} is not available.*DEV_PORT_OFFSET`, "s"),
    );
  });
});

describe("findChromium", () => {
  it("finds the executable on PATH", async () => {
    const executablePath = await writeTemporaryFile("chromium-browser");

    expect(findChromium({ PATH: path.dirname(executablePath) })).toBe(executablePath);
  });

  it("prefers CHROMIUM_PATH", async () => {
    const executablePath = await writeTemporaryFile("browser");

    expect(findChromium({ ...process.env, CHROMIUM_PATH: executablePath })).toBe(executablePath);
  });

  it("rejects a CHROMIUM_PATH that does not exist", () => {
    expect(() => findChromium({ CHROMIUM_PATH: "/missing/chromium" })).toThrow(
      'CHROMIUM_PATH must name an existing file, received "/missing/chromium"',
    );
  });
});
