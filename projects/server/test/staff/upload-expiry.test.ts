import { buildAd, buildPhotoCredit } from "@leylek/fixtures/factories";
import { addHours } from "date-fns/addHours";
import { expect, it } from "vitest";

import { cleanUpMedia } from "../../src/media/media-cleanup";
import { findMedia } from "../../src/media/media-store";
import { buildPlaceInput } from "../support/staff-inputs";
import { setUpStaffServer } from "../support/staff-server";
import { createImage } from "../support/test-images";

const { server, database, requestJson, uploadImage } = await setUpStaffServer();

async function uploadFile(kind, color) {
  return (await uploadImage(kind, createImage(400, 100, color).png())).fileName;
}

function advanceDays(dayCount) {
  server.clock.setNow(addHours(server.clock.getNow(), dayCount * 24).toISOString());
}

async function isStoredAfterDays(fileName, dayCount) {
  advanceDays(dayCount);
  await cleanUpMedia(database, server.clock.getNow());
  return (await findMedia(database, fileName)) !== undefined;
}

function savePhoto(fileName) {
  const photos = [{ fileName, credit: buildPhotoCredit() }];
  return requestJson("POST", "/places", buildPlaceInput({ photos }));
}

function saveCreative(creativeFileName) {
  return requestJson("POST", "/ads", { ...buildAd(), creativeFileName });
}

async function saveLogo(logoFileName) {
  const airline = await requestJson("GET", "/airlines/LH");
  return requestJson("PUT", "/airlines/LH", { ...airline, logoFileName });
}

it.each([
  ["photo", savePhoto],
  ["ad-creative", saveCreative],
  ["logo", saveLogo],
])("keeps a saved %s", async (kind, saveImage) => {
  const fileName = await uploadFile(kind, "red");

  await saveImage(fileName);

  expect(await isStoredAfterDays(fileName, 7)).toBe(true);
});

it("keeps a saved photo that is uploaded again", async () => {
  await savePhoto(await uploadFile("photo", "green"));

  const fileName = await uploadFile("photo", "green");

  expect(await isStoredAfterDays(fileName, 7)).toBe(true);
});

it("counts the 7 days of an unsaved image from its latest upload", async () => {
  await uploadFile("photo", "blue");
  advanceDays(6);

  const fileName = await uploadFile("photo", "blue");

  expect(await isStoredAfterDays(fileName, 6)).toBe(true);
});

it("deletes an upload that was not saved within 7 days", async () => {
  const fileName = await uploadFile("photo", "gold");
  advanceDays(7);

  // The periodic task has its first run at start-up.
  await server.restartServer();

  await expect.poll(() => findMedia(database, fileName)).toBeUndefined();
});
