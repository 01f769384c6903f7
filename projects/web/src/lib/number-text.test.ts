import { expect, it } from "vitest";

import { parseNumberText } from "./number-text";

it.each([
  ["41,0369", 41.0369],
  [" 41.0369 ", 41.0369],
  ["-1", -1],
  ["", null],
  ["41.0369, 28.985", NaN],
  ["0x10", NaN],
])("reads %j as %s", (text, expectedNumber) => {
  expect(parseNumberText(text)).toBe(expectedNumber);
});
