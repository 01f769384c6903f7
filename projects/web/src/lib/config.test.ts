import { expect, it } from "vitest";

import { parseConfig } from "./config";

const ENVIRONMENT = { API_URL: "https://api.leylek.example/", WEB_URL: "https://leylek.example/" };

it("drops trailing slashes", () => {
  expect(parseConfig(ENVIRONMENT)).toEqual({
    apiUrl: "https://api.leylek.example",
    webOrigin: "https://leylek.example",
  });
});

it.each([
  [{ API_URL: undefined }, 'API_URL must be an http or https URL, received ""'],
  [
    { WEB_URL: "leylek.example" },
    'WEB_URL must be an http or https URL, received "leylek.example"',
  ],
])("names the invalid variable in %o", (overrides, expectedMessage) => {
  expect(() => parseConfig({ ...ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});
