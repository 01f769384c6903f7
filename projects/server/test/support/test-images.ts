import sharp from "sharp";

/** Returns a sharp instance of one color; the caller chooses the output format. */
export function createImage(width, height, background = "teal") {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function readImageSize(content) {
  const { width, height } = await sharp(content).metadata();
  return `${width}×${height}`;
}
