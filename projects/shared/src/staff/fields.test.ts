import { expect, it } from "vitest";

import { linkSchema, optionalLinkSchema } from "./fields";

it.each([
  [" www.example.com ", "https://www.example.com"],
  ["example.com/offer?id=1", "https://example.com/offer?id=1"],
  ["http://example.com", "http://example.com"],
])("reads the link %j as %s", (text, expectedUrl) => {
  expect(linkSchema.parse(text)).toBe(expectedUrl);
  expect(optionalLinkSchema.parse(text)).toBe(expectedUrl);
});

it.each(["offer", "info@example.com", "mailto:info@example.com", "ftp://example.com"])(
  "refuses the link %j",
  (text) => {
    expect(linkSchema.safeParse(text).success).toBe(false);
  },
);
