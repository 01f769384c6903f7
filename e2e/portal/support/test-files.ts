import { writeFile } from "node:fs/promises";

import { test } from "@playwright/test";

import { createImage } from "../../../projects/server/test/support/test-images";

export async function buildImageFile(width, height, color = "teal") {
  const buffer = await createImage(width, height, color).png().toBuffer();
  return { name: "image.png", mimeType: "image/png", buffer };
}

/** Returns the path of a file of zeros. Playwright is slow to send a large buffer to a page. */
export async function writeLargeFile(name, byteCount) {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, Buffer.alloc(byteCount));
  return filePath;
}

export function buildCsvFile(lines, encoding = "utf8") {
  return {
    name: "tenants.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\r\n"), encoding),
  };
}
