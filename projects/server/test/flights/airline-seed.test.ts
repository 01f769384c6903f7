import { afterAll, beforeEach, expect, it } from "vitest";

import { seedAirlines } from "../../src/airlines/airline-seed";
import { readAirlines } from "../../src/airlines/airline-store";
import { storeFeedCarriers } from "../../src/airlines/feed-carriers";
import { createMigratedDatabase } from "../support/migrated-database";

const NOW = new Date("2027-01-09T13:52:00+03:00");
const ENTRY = { iata: "XX", icao: "XXA", en: "Example Air" };

const { database, drop } = await createMigratedDatabase();
afterAll(() => drop());
beforeEach(async () => {
  await database.deleteFrom("airlines").execute();
});

const seedEntry = (overrides) => seedAirlines(database, NOW, [{ ...ENTRY, ...overrides }]);

function addFeedCarrier(carrierCode) {
  return storeFeedCarriers(database, [{ carrierCode, airlineName: "Feed", codeshares: [] }], NOW);
}

it.each([
  [{ tr: "Örnek Hava" }, { name: { en: "Example Air", tr: "Örnek Hava" } }],
  [{ icon: "aer-lingus" }, { isMonogram: false }],
  [{ icao: "XXB" }, { iataCode: "XX", icaoCode: "XXB" }],
  [{ iata: "XY" }, { iataCode: "XY", icaoCode: "XXA" }],
])("applies the changed entry %j to the stored airline", async (overrides, expectedFields) => {
  await seedEntry();

  await seedEntry(overrides);

  expect(await readAirlines(database)).toMatchObject([expectedFields]);
});

it("writes nothing for an unchanged entry", async () => {
  await seedEntry();

  await seedEntry();

  expect(await readAirlines(database)).toMatchObject([{ version: 1 }]);
});

it("applies a new entry to an airline that the feed added", async () => {
  await addFeedCarrier("XX");

  await seedEntry();

  expect(await readAirlines(database)).toMatchObject([
    { icaoCode: "XXA", name: { en: "Example Air" } },
  ]);
});

it("leaves the ICAO code to a second airline that the feed added under it", async () => {
  await addFeedCarrier("XX");
  await addFeedCarrier("XXA");

  await seedEntry();

  expect(await readAirlines(database)).toMatchObject([
    { code: "XX", icaoCode: null, name: { en: "Example Air" } },
    { code: "XXA", icaoCode: "XXA" },
  ]);
});
