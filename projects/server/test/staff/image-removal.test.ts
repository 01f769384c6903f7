import path from "node:path";

import { buildAd, buildPhotoCredit } from "@leylek/fixtures/factories";
import { shiftByMinutes } from "@leylek/shared";
import { describe, expect, it } from "vitest";

import { photoStore } from "../../src/content/content-stores";
import { importLibraryPhoto } from "../../src/content/photo-import";
import { cleanUpMedia } from "../../src/media/media-cleanup";
import { findMedia } from "../../src/media/media-store";
import { buildArticleInput, buildPlaceInput } from "../support/staff-inputs";
import { setUpStaffServer } from "../support/staff-server";
import { createTestDirectory } from "../support/test-directory";
import { createImage } from "../support/test-images";

const MINUTES_IN_WEEK = 7 * 24 * 60;

const { server, database, requestJson, uploadImage } = await setUpStaffServer();

let imageCount = 0;

function createUniqueImage() {
  imageCount += 1;
  return createImage(400, 100, { r: imageCount * 8, g: 0, b: 0 }).png();
}

async function uploadFile(kind) {
  return (await uploadImage(kind, createUniqueImage())).fileName;
}

function buildPhotoFields(fileName, author = "Ayşe") {
  return { photos: [{ fileName, credit: buildPhotoCredit({ author }) }] };
}

async function createRecord(collection, input) {
  return `/${collection}/${(await requestJson("POST", `/${collection}`, input)).id}`;
}

const createPlace = (fields) => createRecord("places", buildPlaceInput(fields));

async function updateRecord(recordPath, fields) {
  return requestJson("PUT", recordPath, { ...(await requestJson("GET", recordPath)), ...fields });
}

/** Runs the cleanup on a separate pool, as another server process would, before and after. */
async function advanceMinutes(minuteCount) {
  await cleanUpMedia(database, server.clock.getNow());
  server.clock.setNow(shiftByMinutes(server.clock.getNow(), minuteCount));
  await cleanUpMedia(database, server.clock.getNow());
}

async function getMediaStatus(fileName) {
  return (await server.sendRequest(`/media/${fileName}`)).status;
}

const adInput = { ...buildAd(), creativeFileName: await uploadFile("ad-creative") };
const AD_PATH = await createRecord("ads", adInput);
const ARTICLE_PATH = await createRecord("articles", buildArticleInput());
const PLACE_PATH = await createPlace();

describe.each([
  ["a place's photo", "photo", PLACE_PATH, buildPhotoFields],
  ["an article's photo", "photo", ARTICLE_PATH, buildPhotoFields],
  ["an ad's creative", "ad-creative", AD_PATH, (creativeFileName) => ({ creativeFileName })],
  ["an airline's logo", "logo", "/airlines/LH", (logoFileName) => ({ logoFileName })],
])("%s", (_name, kind, recordPath, buildFields) => {
  async function saveNewImage() {
    const fileName = await uploadFile(kind);
    await updateRecord(recordPath, buildFields(fileName));
    return fileName;
  }

  it("is still served after 7 days in use", async () => {
    const fileName = await saveNewImage();

    await advanceMinutes(MINUTES_IN_WEEK);

    expect(await getMediaStatus(fileName)).toBe(200);
  });

  it("is no longer served 10 minutes after it is replaced", async () => {
    const fileName = await saveNewImage();

    await saveNewImage();
    await advanceMinutes(10);

    expect(await getMediaStatus(fileName)).toBe(404);
  });
});

describe("a removed photo", () => {
  async function saveAndRemovePhoto() {
    const fileName = await uploadFile("photo");
    await updateRecord(await createPlace(buildPhotoFields(fileName)), { photos: [] });
    return fileName;
  }

  it("is served during the grace period", async () => {
    const fileName = await saveAndRemovePhoto();

    await advanceMinutes(9);

    expect(await getMediaStatus(fileName)).toBe(200);
  });

  it("leaves the memory of a server that cached it during the grace period", async () => {
    const fileName = await saveAndRemovePhoto();
    await advanceMinutes(9);
    await getMediaStatus(fileName);

    await advanceMinutes(5);

    await expect.poll(() => getMediaStatus(fileName)).toBe(404);
  });

  it("is served again when a form that was open for 6 days saves it", async () => {
    const fileName = await saveAndRemovePhoto();
    await advanceMinutes(6 * 24 * 60);

    await createPlace(buildPhotoFields(fileName));

    expect(await getMediaStatus(fileName)).toBe(200);
  });

  it("is deleted after 7 days", async () => {
    const fileName = await saveAndRemovePhoto();

    await advanceMinutes(MINUTES_IN_WEEK);

    expect(await findMedia(database, fileName)).toBeUndefined();
  });
});

it.each([
  ["the same credit", "Ayşe"],
  ["another credit", "Mert"],
])("keeps a removed photo that a second place uses with %s", async (_name, author) => {
  const fileName = await uploadFile("photo");
  const firstPath = await createPlace(buildPhotoFields(fileName));
  const { photos } = await updateRecord(await createPlace(), buildPhotoFields(fileName, author));

  await updateRecord(firstPath, { photos: [] });
  await advanceMinutes(MINUTES_IN_WEEK);

  expect(await getMediaStatus(photos[0].fileName)).toBe(200);
});

it("serves a photo whose second credit was removed and then added again", async () => {
  const fileName = await uploadFile("photo");
  await createPlace(buildPhotoFields(fileName));
  const secondPath = await createPlace(buildPhotoFields(fileName, "Mert"));
  await updateRecord(secondPath, { photos: [] });
  await advanceMinutes(15);

  const { photos } = await updateRecord(secondPath, buildPhotoFields(fileName, "Mert"));

  expect(await getMediaStatus(photos[0].fileName)).toBe(200);
});

it("keeps the photo of a hidden place", async () => {
  const fileName = await uploadFile("photo");
  await createPlace({ ...buildPhotoFields(fileName), isHidden: true });

  await advanceMinutes(MINUTES_IN_WEEK);

  expect(await getMediaStatus(fileName)).toBe(200);
});

it("keeps the photo of a city guide section", async () => {
  const fileName = await uploadFile("photo");
  const [section] = (await requestJson("GET", "/city-guide")).sections;
  const update = { ...section, ...buildPhotoFields(fileName) };
  await requestJson("PUT", `/city-guide/sections/${section.id}`, update);

  await advanceMinutes(MINUTES_IN_WEEK);

  expect(await getMediaStatus(fileName)).toBe(200);
});

it("keeps a library photo that no record uses", async () => {
  const directory = await createTestDirectory({ "tea.png": await createUniqueImage().toBuffer() });
  const filePath = path.join(directory, "tea.png");
  const libraryPhoto = { key: "unused-tea", filePath, credit: buildPhotoCredit() };
  await importLibraryPhoto(database, libraryPhoto, server.clock.getNow());

  await advanceMinutes(MINUTES_IN_WEEK);

  const { content } = await photoStore.findRecord(database, "unused-tea");
  expect(await getMediaStatus(content.fileName)).toBe(200);
});

it("clears an expiry that a concurrent cleanup set on an image in use", async () => {
  const logoFileName = await uploadFile("logo");
  await updateRecord("/airlines/TK", { logoFileName });
  await database
    .updateTable("media")
    .set({ expiresAt: server.clock.getNow() })
    .where("fileName", "=", logoFileName)
    .execute();

  await advanceMinutes(1);

  expect(await getMediaStatus(logoFileName)).toBe(200);
});
