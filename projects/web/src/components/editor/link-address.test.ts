import { expect, it } from "vitest";

import { parseLinkAddress } from "./link-address";

it.each([
  ["https://example.com/fares?line=M11", "https://example.com/fares?line=M11"],
  [" www.example.com ", "https://www.example.com"],
  ["info@example.com", "mailto:info@example.com"],
  ["mailto:info@example.com", "mailto:info@example.com"],
  ["+90 (212) 555-01-00", "tel:+902125550100"],
  ["tel:112", "tel:112"],
])("reads %j as %s", (text, expectedHref) => {
  expect(parseLinkAddress(text)).toBe(expectedHref);
});

it.each(["", "metro", "/fares", "javascript:alert(1)", "data:text/html,x", "ftp://example.com"])(
  "refuses %j",
  (text) => {
    expect(parseLinkAddress(text)).toBeNull();
  },
);
