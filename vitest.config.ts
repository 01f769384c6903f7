import { defineConfig } from "vitest/config";

// The rules must give Istanbul time whatever the zone of the phone or the server.
const TIME_ZONES = ["Europe/Istanbul", "America/New_York", "Asia/Kathmandu", "Pacific/Auckland"];

export default defineConfig({
  test: {
    projects: [
      ...TIME_ZONES.map((timeZone) => ({
        test: {
          name: `shared:${timeZone}`,
          include: ["projects/shared/**/*.test.ts"],
          env: { TZ: timeZone },
          // The modules hold no state, so test files can share one import of them.
          isolate: false,
        },
      })),
      {
        test: {
          name: "node",
          include: ["projects/{server,web}/**/*.test.ts", "dev/**/*.test.ts"],
          env: { TZ: "America/Los_Angeles" },
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
