import { MAX_IMAGE_BYTES } from "@leylek/shared/staff";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { createImage, readImageSize } from "../../test/support/test-images";
import { encodeAdCreative, encodePhoto } from "./image-pipeline";

function readRenditionSizes(renditions) {
  return Promise.all(renditions.map(({ content }) => readImageSize(content)));
}

function createNoiseImage() {
  const noise = { type: "gaussian", mean: 128, sigma: 120 };
  return sharp({ create: { width: 320, height: 320, channels: 3, noise } });
}

describe("encodePhoto", () => {
  it.each([
    [1800, 900, ["320×320", "720×360", "1280×640"]],
    [800, 400, ["320×320", "720×360", "800×400"]],
    [400, 200, ["200×200", "400×200", "400×200"]],
  ])("resizes %i×%i to %j", async (width, height, expectedSizes) => {
    const renditions = await encodePhoto(await createImage(width, height).jpeg().toBuffer());

    expect(await readRenditionSizes(renditions)).toEqual(expectedSizes);
  });

  it("applies the EXIF orientation", async () => {
    const input = await createImage(600, 400).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const [, card] = await encodePhoto(input);

    expect(await readImageSize(card.content)).toBe("400×600");
  });

  it("writes WebP", async () => {
    const [, card] = await encodePhoto(await createImage(600, 400).jpeg().toBuffer());

    expect((await sharp(card.content).metadata()).format).toBe("webp");
  });

  it("removes EXIF", async () => {
    const exif = { IFD3: { GPSLatitude: "41/1 15/1 0/1" } };
    const input = await createImage(600, 400).withExif(exif).jpeg().toBuffer();

    const [, card] = await encodePhoto(input);

    expect((await sharp(card.content).metadata()).exif).toBeUndefined();
  });

  it("limits the thumbnail to 20 KB, even for noise", async () => {
    const [thumbnail] = await encodePhoto(await createNoiseImage().png().toBuffer());

    expect(thumbnail.content.length).toBeLessThanOrEqual(20_000);
  });

  it.each([
    ["an empty file", "image_format_unsupported", () => Buffer.alloc(0)],
    ["text", "image_format_unsupported", () => Buffer.from("not an image")],
    ["SVG", "image_format_unsupported", () => Buffer.from('<svg width="9" height="9"/>')],
    ["an oversized file", "image_too_large", () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
    ["56 megapixels", "image_too_many_pixels", () => createImage(8000, 7000).png().toBuffer()],
    [
      "a truncated JPEG",
      "image_corrupt",
      async () => (await createNoiseImage().jpeg().toBuffer()).subarray(0, 5000),
    ],
  ])("rejects %s as %s", async (_description, expectedCode, createInput) => {
    await expect(encodePhoto(await createInput())).rejects.toMatchObject({ code: expectedCode });
  });
});

describe("encodeAdCreative", () => {
  it("resizes a larger creative to 1200×300", async () => {
    const renditions = await encodeAdCreative(await createImage(2400, 600).png().toBuffer());

    expect(await readRenditionSizes(renditions)).toEqual(["1200×300"]);
  });

  it("rejects another aspect ratio", async () => {
    await expect(encodeAdCreative(await createImage(1200, 628).png().toBuffer())).rejects.toThrow(
      "Creative must have the aspect ratio 4:1, received 1200×628",
    );
  });
});
