import { buildPhotoCredit } from "@leylek/fixtures/factories";
import { MAX_IMAGE_BYTES } from "@leylek/shared/staff";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { placeStore } from "../../src/content/content-stores";
import { buildPlaceInput } from "../support/staff-inputs";
import { setUpStaffServer } from "../support/staff-server";
import { createImage } from "../support/test-images";

const SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="100"><script>x()</script></svg>',
);
const OVERSIZED_PNG = await createImage(14_400, 3600).png({ compressionLevel: 1 }).toBuffer();
const TRUNCATED_PNG = (await createImage(1200, 300).png().toBuffer()).subarray(0, 200);

const { server, database, requestJson, requestError, uploadImage } = await setUpStaffServer();

async function uploadPhoto(color, creditOverrides) {
  const image = await uploadImage("photo", createImage(60, 40, color).jpeg());
  return { ...image, credit: buildPhotoCredit(creditOverrides) };
}

const createPlace = (photos) => requestJson("POST", "/places", buildPlaceInput({ photos }));

async function listPublicPhotos(place) {
  const { places, photoCredits } = await server.getJson("/places");
  const { photos } = places.find(({ id }) => id === place.id);
  return photos.map((url) => ({ url, ...photoCredits[url] }));
}

describe.each(["photo", "ad-creative", "logo"])("an upload of the kind %s", (kind) => {
  it("is served without its EXIF data", async () => {
    const image = createImage(400, 100).withExif({ IFD0: { Artist: "Ayşe" } });

    const { url } = await uploadImage(kind, image.jpeg());

    const metadata = await sharp(await (await fetch(url)).arrayBuffer()).metadata();
    expect(metadata.exif).toBeUndefined();
  });

  it.each([
    ["This file is not a JPEG, PNG or WebP image.", SVG],
    ["This image has over 50 megapixels.", OVERSIZED_PNG],
    ["This image is damaged.", TRUNCATED_PNG],
    ["This file is larger than 15 MB.", Buffer.alloc(MAX_IMAGE_BYTES + 1)],
    ["This file is empty.", Buffer.alloc(0)],
  ])("is refused with %j", async (expectedMessage, file) => {
    const { message } = await requestError("POST", `/images/${kind}`, file);

    expect(message).toContain(expectedMessage);
  });
});

describe("a place's photos", () => {
  it("are served with their credits", async () => {
    const photo = await uploadPhoto("red", { author: "Ayşe", isIllustrative: true });

    const place = await createPlace([photo]);

    expect(await listPublicPhotos(place)).toMatchObject([
      { url: photo.url, author: "Ayşe", isIllustrative: true },
    ]);
  });

  it("are served in the saved order", async () => {
    const [first, second] = [await uploadPhoto("green"), await uploadPhoto("blue")];
    const place = await createPlace([first, second]);

    await requestJson("PUT", `/places/${place.id}`, { ...place, photos: [second, first] });

    expect(await listPublicPhotos(place)).toMatchObject([{ url: second.url }, { url: first.url }]);
  });

  it("keep their credit when another place uses the image with another", async () => {
    const outlet = await createPlace([await uploadPhoto("gold", { isIllustrative: false })]);
    const otherOutlet = await createPlace([await uploadPhoto("gold", { isIllustrative: true })]);

    expect([await listPublicPhotos(outlet), await listPublicPhotos(otherOutlet)]).toMatchObject([
      [{ isIllustrative: false }],
      [{ isIllustrative: true }],
    ]);
  });

  it("still load after a credit is corrected", async () => {
    const photo = await uploadPhoto("pink");
    const place = await createPlace([photo]);
    const photos = [{ ...photo, credit: buildPhotoCredit({ author: "Mert" }) }];

    await requestJson("PUT", `/places/${place.id}`, { ...place, photos });

    const [{ author, url }] = await listPublicPhotos(place);
    expect([author, (await fetch(`${url}?width=320`)).status]).toEqual(["Mert", 200]);
  });

  it("keep the keys of library photos that are not imported yet", async () => {
    const place = await requestJson("GET", "/places/godiva");

    await requestJson("PUT", "/places/godiva", { ...place, photos: [await uploadPhoto("brown")] });

    const { content } = await placeStore.findRecord(database, "godiva");
    expect(content.photoKeys).toContain("shop-chocolates");
  });

  it.each([
    ["photos.0.fileName", { fileName: "unknown.webp" }],
    ["photos.0.credit.author", { credit: buildPhotoCredit({ author: "" }) }],
    ["photos.0.credit.sourceUrl", { credit: buildPhotoCredit({ sourceUrl: "javascript:x()" }) }],
  ])("are refused with an invalid %s", async (expectedField, overrides) => {
    const photos = [{ ...(await uploadPhoto("gray")), ...overrides }];

    const { fieldErrors } = await requestError("POST", "/places", buildPlaceInput({ photos }));

    expect(Object.keys(fieldErrors)).toEqual([expectedField]);
  });
});
