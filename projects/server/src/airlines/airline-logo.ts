import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { once } from "es-toolkit";
import { create as parseFont, type Font } from "fontkit";

import type { Database } from "../db/database";
import type { AirlineTable } from "../db/tables/flights";
import { ICON_PADDING, ICON_SIZE, LOGO_SIZE } from "../media/logo-tile";
import { storeDrawing } from "../media/media-store";

const MONOGRAM_FONT_SIZE = 58;
const MONOGRAM_MAX_WIDTH = 104;

/** Each has a contrast ratio of at least 4.5 with white. */
const MONOGRAM_COLORS = [
  "#0B4EA2",
  "#16325C",
  "#0B6A8C",
  "#0F6B5C",
  "#4A3B9B",
  "#7A2668",
  "#9F1D35",
  "#3D4A5C",
];

const require = createRequire(import.meta.url);

const loadMonogramFont = once(() => {
  const fontPath = require.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf");
  return parseFont(readFileSync(fontPath)) as Font;
});

function drawTile(color: string, content: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${LOGO_SIZE}" height="${LOGO_SIZE}">
    <rect width="100%" height="100%" fill="${color}"/>
    ${content}
  </svg>`);
}

async function drawIcon(iconName: string): Promise<Buffer> {
  const iconPath = require.resolve(`soaring-symbols/assets/${iconName}/icon.svg`);
  const bounds = `x="${ICON_PADDING}" y="${ICON_PADDING}" width="${ICON_SIZE}" height="${ICON_SIZE}"`;
  return drawTile("white", `<svg ${bounds}>${await readFile(iconPath, "utf8")}</svg>`);
}

// The letters are outlines, because SVG text would be drawn in the fonts of the host.
function drawMonogramText(text: string): string {
  const font = loadMonogramFont();
  let textWidth = 0;
  const paths = font.glyphsForString(text).map((glyph) => {
    const path = `<path transform="translate(${textWidth})" d="${glyph.path.toSVG()}"/>`;
    textWidth += glyph.advanceWidth;
    return path;
  });
  const scale = Math.min(MONOGRAM_FONT_SIZE / font.unitsPerEm, MONOGRAM_MAX_WIDTH / textWidth);
  const left = (LOGO_SIZE - textWidth * scale) / 2;
  const baseline = (LOGO_SIZE + font.capHeight * scale) / 2;
  const transform = `translate(${left} ${baseline}) scale(${scale} ${-scale})`;
  return `<g fill="white" transform="${transform}">${paths.join("")}</g>`;
}

/** Draws `carrierCode` in white on a color that the code determines. */
function drawMonogram(carrierCode: string): Buffer {
  const colorIndex = hash("sha256", carrierCode, "buffer").readUInt8() % MONOGRAM_COLORS.length;
  return drawTile(MONOGRAM_COLORS[colorIndex] ?? "black", drawMonogramText(carrierCode));
}

/** Returns an SVG tile: the icon in the directory `iconName` of soaring-symbols, else a monogram. */
export async function drawLogo(carrierCode: string, iconName?: string): Promise<Buffer> {
  return iconName === undefined ? drawMonogram(carrierCode) : await drawIcon(iconName);
}

/** Stores the result of `drawLogo` and returns the airline's columns for it. */
export async function storeDrawnLogo(
  database: Database,
  { code, iconName }: Pick<AirlineTable, "code" | "iconName">,
): Promise<Pick<AirlineTable, "logoFileName" | "isMonogram">> {
  const content = await drawLogo(code, iconName ?? undefined);
  const logoFileName = await storeDrawing(database, { width: LOGO_SIZE, content });
  return { logoFileName, isMonogram: iconName === null };
}
