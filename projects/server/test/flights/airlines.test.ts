import { airlineListSchema, findAirline } from "@leylek/shared";
import { buildFeedRow } from "@leylek/simulators/feed";
import sharp from "sharp";
import { beforeAll, expect, it } from "vitest";

import airlineTable from "../../content/airlines.json";
import { seedAirlines } from "../../src/airlines/airline-seed";
import { readAirlinesByCode } from "../../src/airlines/airline-store";
import { updateAirline } from "../../src/airlines/airline-update";
import { findMedia } from "../../src/media/media-store";
import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, clock, database, pollFeed } = await setUpFlightPipeline();

beforeAll(() => seedAirlines(database, clock.getNow()));

async function getAirline(carrierCode) {
  return findAirline((await api.getJson("/airlines")).airlines, carrierCode);
}

async function editAirline(code, changes) {
  const columns = { ...changes, isEditedByStaff: true };
  const airline = await database
    .transaction()
    .execute((transaction) => updateAirline(transaction, code, columns, clock.getNow()));
  await api.refreshCaches();
  return airline;
}

it("serves every airline of the table", async () => {
  const { airlines } = airlineListSchema.parse(await api.getJson("/airlines"));

  expect(airlines.map(({ icaoCode }) => icaoCode)).toEqual(
    expect.arrayContaining(airlineTable.map(({ icao }) => icao)),
  );
});

it("gives an airline both codes and both names", async () => {
  expect(await getAirline("TK")).toMatchObject({
    iataCode: "TK",
    icaoCode: "THY",
    name: { en: "Turkish Airlines", tr: "Türk Hava Yolları" },
  });
});

it.each([
  ["TK", { isMonogram: false, cornerColor: "ffffff" }],
  ["SU", { isMonogram: true, cornerColor: "4a3b9b" }],
])("stores the logo of %s with %j", async (carrierCode, expectedLogo) => {
  const { logoFileName, isMonogram } = (await readAirlinesByCode(database)).get(carrierCode);
  const { content } = await findMedia(database, logoFileName);

  const pixels = await sharp(content).raw().toBuffer();

  expect({ isMonogram, cornerColor: pixels.toString("hex", 0, 3) }).toEqual(expectedLogo);
});

it.each([
  ["SV0256", "Saudia Arabian Airlines", "Saudia"],
  ["TBZ6602", "Ata Airlines (IRAN)", "ATA Airlines"],
  ["QA0001", "AIR ILLYRIA", "Air Illyria"],
  ["QQQ0001", "FlyExample UK", "FlyExample UK"],
])("names the carrier of %s (%s in the feed) %s", async (flightNumber, feedName, airlineName) => {
  await pollFeed([buildFeedRow({ flightNumber, airlineName: feedName })]);

  expect(await api.getFlights()).toMatchObject([{ airlineName }]);
});

it("names an unknown codeshare partner by its code", async () => {
  await pollFeed([buildFeedRow({ codeshare: ["QC5001"] })]);

  expect(await getAirline("QC")).toMatchObject({ icaoCode: null, name: { en: "QC", tr: "QC" } });
});

it("renames an unknown codeshare partner once it operates a flight", async () => {
  const codeshareRow = buildFeedRow({ codeshare: ["XX5001"] });
  await pollFeed([codeshareRow]);

  await pollFeed([
    codeshareRow,
    buildFeedRow({ flightNumber: "XX0100", airlineName: "EXAMPLE AIR" }),
  ]);

  const [flight] = await api.getFlights();
  expect(flight.codeshares).toMatchObject([{ flightNumber: "XX5001", airlineName: "Example Air" }]);
});

it("sends the flights and codeshares of a renamed airline in the next delta", async () => {
  await pollFeed([
    buildFeedRow({ flightNumber: "JU0423" }),
    buildFeedRow({ codeshare: ["JU8034"] }),
    buildFeedRow({ flightNumber: "TK0003" }),
  ]);
  const { revision } = await api.getList();

  await editAirline("JU", { name: { en: "Serbian Air", tr: "" } });

  expect(await api.getFlights({ sinceRevision: revision })).toMatchObject([
    { airlineName: "Serbian Air" },
    { codeshares: [{ airlineName: "Serbian Air" }] },
  ]);
});

it("keeps an edited name through seeding and feed reads", async () => {
  await editAirline("KL", { name: { en: "KLM Royal Dutch", tr: "KLM Hollanda" } });

  await seedAirlines(database, clock.getNow());
  await pollFeed([buildFeedRow({ flightNumber: "KL1960", airlineName: "KLM" })]);

  expect((await getAirline("KL")).name).toEqual({ en: "KLM Royal Dutch", tr: "KLM Hollanda" });
});

it("keeps a carrier code that a stored flight uses when the table replaces it", async () => {
  await pollFeed([buildFeedRow({ flightNumber: "LH1301" })]);

  await seedAirlines(database, clock.getNow(), [{ iata: "Q9", icao: "DLH", en: "Lufthansa" }]);
  await api.refreshCaches();

  expect(await getAirline("LH")).toMatchObject({ iataCode: "LH" });
});

it("returns undefined for an update of an unknown airline", async () => {
  expect(await editAirline("Q0", { name: { en: "Name", tr: "Ad" } })).toBeUndefined();
});
