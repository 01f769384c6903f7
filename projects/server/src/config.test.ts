import { expect, it } from "vitest";

import { parseConfig } from "./config";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/leylek",
  PUBLIC_URL: "https://api.leylek.example",
  FEED_URL: "https://feed.example/board",
  WEB_URL: "https://leylek.example",
  AUTH_SECRET: "test-secret-that-protects-no-real-account",
};

it.each([
  [{ FEED_URL: undefined }, "FEED_URL is required"],
  [{ FEED_URL: "" }, "FEED_URL is required"],
  [{ WEB_URL: undefined }, "WEB_URL is required"],
  [{ AUTH_SECRET: undefined }, "AUTH_SECRET is required"],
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

it.each([
  ["short", "k3Jx9Qw2Lm7Zp5Rt"],
  ["made of few characters", "aaaaaaaaaaaaaaaabbbbbbbbbbbbbbbb"],
  ["a repetition", "0123456789abcdef0123456789abcdef"],
])("rejects an AUTH_SECRET that is %s", (_description, AUTH_SECRET) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, AUTH_SECRET })).toThrow(
    /^AUTH_SECRET must be at least 32 random characters, as from "openssl rand -base64 32"$/,
  );
});

it("reduces WEB_URL to its origin", () => {
  const config = parseConfig({ ...VALID_ENVIRONMENT, WEB_URL: "https://Leylek.example:443/" });

  expect(config.WEB_URL).toBe("https://leylek.example");
});

it("removes the trailing slash of PUBLIC_URL", () => {
  const config = parseConfig({ ...VALID_ENVIRONMENT, PUBLIC_URL: "https://api.leylek.example/" });

  expect(config.PUBLIC_URL).toBe("https://api.leylek.example");
});

it("binds the metrics to the loopback interface whatever HOST is", () => {
  const config = parseConfig({ ...VALID_ENVIRONMENT, HOST: "0.0.0.0", METRICS_PORT: "9464" });

  expect(config.METRICS_HOST).toBe("127.0.0.1");
});
