import { expect, it } from "vitest";

import { drawLocation } from "./location-drawing";
import { getLocationImageFileName } from "./location-image";

const PIER_F = { zone: "pier_f", nearestGate: null, position: null };

it("marks a known position with a circle at that point", () => {
  const svg = drawLocation({ ...PIER_F, position: { x: 440, y: -260 } }, "light");

  expect(svg).toContain('<circle cx="440" cy="-260"');
});

it("marks a nearest gate with a dashed circle", () => {
  expect(drawLocation({ ...PIER_F, nearestGate: "F4" }, "light")).toContain("stroke-dasharray");
});

it("draws no point when only the zone is known", () => {
  expect(drawLocation(PIER_F, "light")).not.toContain("<circle");
});

it("uses no text element, which would need a font on the host", () => {
  expect(drawLocation({ ...PIER_F, zone: "plaza" }, "light")).not.toContain("<text");
});

it("names the image of each zone, position and color scheme differently", () => {
  const fileNames = [
    { location: PIER_F, colorScheme: "light" },
    { location: PIER_F, colorScheme: "dark" },
    { location: { ...PIER_F, zone: "pier_d" }, colorScheme: "light" },
    { location: { ...PIER_F, position: { x: 440, y: -260 } }, colorScheme: "light" },
  ].map(getLocationImageFileName);

  expect(new Set(fileNames).size).toBe(4);
});
