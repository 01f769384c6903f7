import { expect, it } from "vitest";

import { parseConfig } from "./config";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/leylek",
  PUBLIC_URL: "https://api.leylek.example",
  FEED_URL: "https://feed.example/board",
};

it.each([
  [{ FEED_URL: undefined }, "FEED_URL is required"],
  [{ FEED_URL: "" }, "FEED_URL is required"],
  [{ PUBLIC_URL: "leylek" }, 'PUBLIC_URL must be an http or https URL, received "leylek"'],
  [
    { FEED_POLL_INTERVAL_SECONDS: "abc" },
    'FEED_POLL_INTERVAL_SECONDS must be an integer from 1 to 300, received "abc"',
  ],
])("rejects %o", (overrides, expectedMessage) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

it("omits the value of a secret from the error message", () => {
  const environment = { ...VALID_ENVIRONMENT, DATABASE_URL: "mysql://root:password@localhost" };

  expect(() => parseConfig(environment)).toThrow(/^DATABASE_URL must be a postgres:\/\/ URL$/);
});

it("removes the trailing slash of PUBLIC_URL", () => {
  const config = parseConfig({ ...VALID_ENVIRONMENT, PUBLIC_URL: "https://api.leylek.example/" });

  expect(config.PUBLIC_URL).toBe("https://api.leylek.example");
});
