import pLimit from "p-limit";
import sharp from "sharp";

// Each image is processed once, so the operation cache and thread pool of libvips only add memory.
sharp.cache(false);
sharp.concurrency(1);

/** Runs image tasks one at a time, which bounds memory and leaves libuv threads for compression. */
export const runImageTask = pLimit(1);

export function renderPng(svg: Buffer): Promise<Buffer> {
  return runImageTask(() => sharp(svg).removeAlpha().png().toBuffer());
}
