import { staffAdListSchema } from "@leylek/shared/staff";
import { expect, it } from "vitest";

import { setUpStaffServer } from "../support/staff-server";
import { createImage } from "../support/test-images";

const { server, requestJson, requestError, uploadImage } = await setUpStaffServer();
const creative = await uploadImage("ad-creative", createImage(1200, 300).png());

function buildAdInput(overrides) {
  return {
    creativeFileName: creative.fileName,
    altText: "Tea for two",
    linkUrl: "https://tea.example/offer",
    language: "en",
    startsAt: "2027-01-09T00:00",
    endsAt: "2027-02-01T00:00",
    ...overrides,
  };
}

const createAd = (overrides) => requestJson("POST", "/ads", buildAdInput(overrides));
const findPublicAd = async (id) => (await server.getJson("/ads")).ads.find((ad) => ad.id === id);

it("serves a new ad at once, reading its times as Istanbul time", async () => {
  const { id } = await createAd();

  expect(await findPublicAd(id)).toMatchObject({
    imageUrl: creative.url,
    startsAt: "2027-01-09T00:00:00+03:00",
  });
});

it.each([
  ["running", { startsAt: "2027-01-09T13:52" }],
  ["scheduled", { startsAt: "2027-01-09T13:53" }],
  ["ended", { endsAt: "2027-01-09T10:52:00Z" }],
])("lists an ad as %s with %j", async (expectedState, overrides) => {
  const { id } = await createAd(overrides);

  const { ads } = staffAdListSchema.parse(await requestJson("GET", "/ads"));

  expect(ads.find((ad) => ad.id === id).state).toBe(expectedState);
});

it("serves a changed link", async () => {
  const ad = await createAd();

  await requestJson("PUT", `/ads/${ad.id}`, { ...ad, linkUrl: "https://tea.example/new" });

  expect((await findPublicAd(ad.id)).linkUrl).toBe("https://tea.example/new");
});

it("stops serving a deleted ad", async () => {
  const { id, version } = await createAd();

  await requestJson("DELETE", `/ads/${id}?version=${version}`);

  expect(await findPublicAd(id)).toBeUndefined();
});

it("refuses to delete a newer version", async () => {
  const ad = await createAd();
  await requestJson("PUT", `/ads/${ad.id}`, { ...ad, language: "tr" });

  expect((await requestError("DELETE", `/ads/${ad.id}?version=${ad.version}`)).status).toBe(409);
});

it.each([
  ["linkUrl", "javascript:x()", "Enter a web address, such as www.example.com."],
  ["endsAt", "2027-01-08T00:00", "Choose an end that is after the start."],
  ["startsAt", "2027-02-30T00:00", "Enter a date and a time."],
  ["startsAt", "0027-01-09T00:00", "Check the year."],
  ["creativeFileName", "", "Upload an image."],
  ["creativeFileName", "unknown.webp", "Upload this image again."],
])("refuses %s %j", async (field, value, expectedMessage) => {
  const { fieldErrors } = await requestError("POST", "/ads", buildAdInput({ [field]: value }));

  expect(fieldErrors).toEqual({ [field]: expectedMessage });
});

it("refuses a creative of another shape and names the size to use", async () => {
  const file = await createImage(300, 300).png().toBuffer();

  const { message } = await requestError("POST", "/images/ad-creative", file);

  expect(message).toContain("1200 × 300 pixels");
});
