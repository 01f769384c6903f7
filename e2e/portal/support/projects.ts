export const WEB_BUILD_PROJECT = {
  name: "web-build",
  testDir: import.meta.dirname,
  testMatch: "web-build.setup.ts",
  timeout: 900_000,
};

export const PORTAL_PROJECT = {
  name: "portal",
  testDir: "portal",
  dependencies: [WEB_BUILD_PROJECT.name],
  // Each worker starts its own database, server and web server.
  workers: 1,
  // The pages must show Istanbul time whatever the browser's zone.
  use: { viewport: { width: 1280, height: 800 }, locale: "en-GB", timezoneId: "America/New_York" },
};
