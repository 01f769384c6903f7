import { staffAirlineListSchema } from "@leylek/shared/staff";
import { buildFeedRow } from "@leylek/simulators/feed";
import { expect, it } from "vitest";

import { seedAirlines } from "../../src/airlines/airline-seed";
import { DEPARTURES_PATH } from "../support/api-paths";
import { startFeedTestServer } from "../support/feed-test-server";
import { setUpStaffServer } from "../support/staff-server";
import { createImage } from "../support/test-images";

const rows = [buildFeedRow(), buildFeedRow({ flightNumber: "XX0101", airlineCode: "XX" })];

const { server, database, requestJson, requestError, uploadImage } = await setUpStaffServer(() =>
  startFeedTestServer({ rows }),
);
await server.waitForFlight("XX0101");

async function saveAirline(code, changes) {
  const airline = await requestJson("GET", `/airlines/${code}`);
  return requestJson("PUT", `/airlines/${code}`, { ...airline, ...changes });
}

it("lists airlines without a logo first, the busiest at the top of each group", async () => {
  const { airlines } = staffAirlineListSchema.parse(await requestJson("GET", "/airlines"));

  const firstLogoIndex = airlines.findLastIndex(({ hasLogo }) => !hasLogo) + 1;
  expect([airlines[0].code, airlines[firstLogoIndex].code]).toEqual(["XX", "TK"]);
});

it("carries a new name in the next flight delta", async () => {
  const { revision } = await server.getJson(DEPARTURES_PATH);

  await saveAirline("TK", { name: { en: "Türkiye Airlines", tr: "Türkiye Hava Yolları" } });

  expect(await server.getJson(`${DEPARTURES_PATH}&sinceRevision=${revision}`)).toMatchObject({
    isDelta: true,
    flights: [{ airlineName: "Türkiye Airlines" }],
  });
});

it("carries an uploaded logo in the flight list", async () => {
  const logo = await uploadImage("logo", createImage(200, 80).png());

  await saveAirline("TK", { logoFileName: logo.fileName });

  const { flights } = await server.getJson(DEPARTURES_PATH);
  expect(flights.find((flight) => flight.operatingCarrierCode === "TK").logoUrl).toBe(logo.url);
});

it("replaces a monogram with an uploaded logo", async () => {
  const logo = await uploadImage("logo", createImage(96, 96).png());

  const airline = await saveAirline("SU", { logoFileName: logo.fileName });

  expect(airline).toMatchObject({ hasLogo: true, logoUrl: logo.url });
});

it("keeps a saved name when the airlines are seeded again", async () => {
  await saveAirline("KL", { name: { en: "KLM Royal Dutch", tr: "" } });

  await seedAirlines(database, server.clock.getNow());

  expect((await requestJson("GET", "/airlines/KL")).name.en).toBe("KLM Royal Dutch");
});

it("keeps an airline among those without a logo when only its name changes", async () => {
  const airline = await saveAirline("XX", { name: { en: "Example Air", tr: "" } });

  expect(airline.hasLogo).toBe(false);
});

it("fills an empty language from the other", async () => {
  const airline = await saveAirline("XX", { name: { en: "", tr: "Örnek Hava" } });

  expect(airline.name).toEqual({ en: "Örnek Hava", tr: "Örnek Hava" });
});

it("refuses a photo as a logo", async () => {
  const airline = await requestJson("GET", "/airlines/LH");
  const { fileName } = await uploadImage("photo", createImage(60, 40).png());

  const error = await requestError("PUT", "/airlines/LH", { ...airline, logoFileName: fileName });

  expect(error.fieldErrors).toEqual({ logoFileName: "Upload this image again." });
});

it("refuses a save over a newer version", async () => {
  const airline = await requestJson("GET", "/airlines/LH");
  await saveAirline("LH", { name: { en: "Lufthansa Group", tr: "" } });

  expect(await requestError("PUT", "/airlines/LH", airline)).toMatchObject({
    status: 409,
    message: expect.stringContaining("Deniz Yılmaz"),
  });
});
