import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["e2e/samples/*.test.ts"],
    env: { TZ: "America/Los_Angeles" },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
