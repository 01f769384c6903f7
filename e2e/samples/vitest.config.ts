import { defineConfig } from "vitest/config";

import { getSamplePath } from "./sample-data.ts";

// Fails before any test starts when SAMPLE_DATA_DIR is unset or wrong.
getSamplePath(".");

export default defineConfig({
  test: {
    include: ["e2e/samples/*.test.ts"],
    env: { TZ: "America/Los_Angeles" },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
