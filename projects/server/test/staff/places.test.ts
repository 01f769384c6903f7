import { buildWeeklyHours } from "@leylek/fixtures/factories";
import { placeUpdateSchema, staffPlaceListSchema } from "@leylek/shared/staff";
import { describe, expect, it } from "vitest";

import { buildPlaceInput } from "../support/staff-inputs";
import { setUpStaffServer } from "../support/staff-server";

const { server, client, requestJson, requestError, getPublicEtag } = await setUpStaffServer();

const createPlace = (overrides) => requestJson("POST", "/places", buildPlaceInput(overrides));
const savePlace = (place, changes) =>
  requestJson("PUT", `/places/${place.id}`, { ...place, ...changes });

async function findPublicPlace(id) {
  return (await server.getJson("/places")).places.find((place) => place.id === id);
}

it("lists initial places that the form accepts as they are", async () => {
  const { places } = staffPlaceListSchema.parse(await requestJson("GET", "/places"));

  expect(places).toMatchObject(places.map((place) => placeUpdateSchema.parse(place)));
});

it.each(["unknown", "%00"])("answers 404 for the id %s", async (id) => {
  expect(await requestError("GET", `/places/${id}`)).toMatchObject({ code: "not_found" });
});

describe("a new place", () => {
  it.each([
    [{ category: "books" }, { type: "shop", category: "books" }],
    [{ nearestGate: " f-07 " }, { nearestGate: "F7" }],
    [{ nearestGate: "" }, { nearestGate: null }],
    [
      { open24: true, hours: buildWeeklyHours("06:00", "22:00") },
      { open24: true, hours: null },
    ],
    [{ name: { en: "", tr: " Çay\u0000\n Evi\ud800 " } }, { name: { en: "", tr: "Çay Evi" } }],
    [{ name: { en: "<script>x()</script>", tr: "" } }, { name: { en: "<script>x()</script>" } }],
  ])("with %j is served as %j", async (overrides, expectedFields) => {
    const { id } = await createPlace(overrides);

    expect(await findPublicPlace(id)).toMatchObject(expectedFields);
  });

  it.each([
    [{ name: { en: " ", tr: "" } }, "name.en", "Enter the name in English or Turkish."],
    [{ name: { en: "A", tr: "a".repeat(81) } }, "name.tr", "Use 80 characters or fewer."],
    [{ category: "casino" }, "category", "Choose a category."],
    [{ floor: 2.5 }, "floor", "Enter a whole number from -5 to 9."],
    [{ nearestGate: "Z9" }, "nearestGate", "Enter one of the terminal’s gates, such as F7."],
    [
      { position: { x: 5000, y: 0 } },
      "position.x",
      "Choose a position in or next to the terminal.",
    ],
    [{ hours: buildWeeklyHours("25:00", "22:00") }, "hours.0.open", "Enter a time such as 06:00."],
  ])("with %j is refused at %s", async (overrides, field, expectedMessage) => {
    const error = await requestError("POST", "/places", buildPlaceInput(overrides));

    expect(error).toMatchObject({ status: 400, fieldErrors: { [field]: expectedMessage } });
  });
});

describe("a save", () => {
  it("is served at once to a client that has the previous ETag", async () => {
    const place = await createPlace();
    const headers = { "if-none-match": await getPublicEtag("/places") };

    await savePlace(place, { floor: 7 });

    const { places } = await (await server.sendRequest("/places", { headers })).json();
    expect(places.find(({ id }) => id === place.id).floor).toBe(7);
  });

  it("without a change keeps the ETag", async () => {
    const place = await requestJson("GET", "/places/godiva");
    const previousEtag = await getPublicEtag("/places");

    await savePlace(place);

    expect(await getPublicEtag("/places")).toBe(previousEtag);
  });

  it("can hide a place from travellers", async () => {
    const place = await createPlace();

    await savePlace(place, { isHidden: true });

    expect(await findPublicPlace(place.id)).toBeUndefined();
  });

  it("over a newer version names who saved it and when", async () => {
    const place = await createPlace();
    await savePlace(place, { floor: 7 });

    expect(await requestError("PUT", `/places/${place.id}`, place)).toMatchObject({
      status: 409,
      message: expect.stringContaining(
        "Deniz Yılmaz saved a newer version of this place on Sat 9 Jan at 13:52.",
      ),
    });
  });

  it("succeeds for only one of several at the same time", async () => {
    const place = await createPlace();

    const responses = await Promise.all(
      [5, 6, 7].map((floor) =>
        client.sendRequest("PUT", `/staff/places/${place.id}`, { ...place, floor }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it("of an initial place survives a restart", async () => {
    await savePlace(await requestJson("GET", "/places/godiva"), { floor: 7 });

    await server.restartServer();

    await expect.poll(() => findPublicPlace("godiva")).toMatchObject({ floor: 7 });
  });
});

describe("the featured order", () => {
  async function buildOrder(placeIds) {
    const { featuredPlaceIds } = await requestJson("GET", "/places");
    return { placeIds, previousPlaceIds: featuredPlaceIds };
  }

  it("replaces the places that travellers see featured", async () => {
    await requestJson("PUT", "/featured-places", await buildOrder(["godiva", "chocnette"]));

    const { places } = await server.getJson("/places");
    expect(places.filter(({ featured }) => featured)).toMatchObject([
      { id: "chocnette", featuredRank: 2 },
      { id: "godiva", featuredRank: 1 },
    ]);
  });

  it("is not saved over a newer order", async () => {
    const outdatedOrder = await buildOrder(["godiva"]);
    await requestJson("PUT", "/featured-places", await buildOrder(["backhaus"]));

    expect(await requestError("PUT", "/featured-places", outdatedOrder)).toMatchObject({
      status: 409,
      message: expect.stringContaining("Deniz Yılmaz"),
    });
  });

  it.each([
    [["unknown"], "One of these places does not exist."],
    [["godiva", "godiva"], "A place can be featured only once."],
  ])("refuses %j", async (placeIds, expectedMessage) => {
    const error = await requestError("PUT", "/featured-places", await buildOrder(placeIds));

    expect(error.fieldErrors).toEqual({ placeIds: expectedMessage });
  });
});
