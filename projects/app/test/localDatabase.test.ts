import { buildFlight, buildSavedFlight } from "@leylek/fixtures/factories";

import { migrateDatabase } from "../src/services/storage/migrations";
import { createSavedFlightStore, readSavedFlights } from "../src/services/storage/savedFlightStore";
import { createInMemoryDatabase } from "./support/testPhone";

const VERSION_1_SCHEMA = "create table cache_entries (key text); pragma user_version = 1;";

function insertSavedFlight(database, flightId, savedFlight) {
  return database.runAsync("insert into saved_flights values (?, ?)", [
    flightId,
    JSON.stringify(savedFlight),
  ]);
}

it("upgrades a version 1 database and keeps its cache", async () => {
  const database = createInMemoryDatabase();
  await database.execAsync(`${VERSION_1_SCHEMA} insert into cache_entries values ('/places')`);

  await migrateDatabase(database);

  expect(await readSavedFlights(database)).toEqual([]);
  expect(await database.getAllAsync("select key from cache_entries", [])).toEqual([
    { key: "/places" },
  ]);
});

it("keeps the saved flights of a current database", async () => {
  const database = createInMemoryDatabase();
  await migrateDatabase(database);
  await insertSavedFlight(database, "tk0001", buildSavedFlight());

  await migrateDatabase(database);

  expect(await readSavedFlights(database)).toMatchObject([{ savedNumber: "TK0001" }]);
});

it("rolls back an upgrade that fails, so that it can be repeated", async () => {
  const database = createInMemoryDatabase();
  await database.execAsync(`${VERSION_1_SCHEMA} create table tags (id text)`);
  await expect(migrateDatabase(database)).rejects.toMatchObject({
    message: "table tags already exists",
  });
  await database.execAsync("drop table tags");

  await migrateDatabase(database);

  expect(await readSavedFlights(database)).toEqual([]);
});

it("reads the other saved flights when one has a shape that this version does not know", async () => {
  const database = createInMemoryDatabase();
  await migrateDatabase(database);
  await insertSavedFlight(database, "unknown", { savedNumber: "TK0002" });
  await insertSavedFlight(database, "tk0001", buildSavedFlight());

  expect(await readSavedFlights(database)).toMatchObject([{ savedNumber: "TK0001" }]);
});

it("stores only 20 of 21 flights that are added at the same time", async () => {
  const database = createInMemoryDatabase();
  await migrateDatabase(database);
  const store = createSavedFlightStore(database, [], () => {});
  const flights = Array.from({ length: 21 }, (_item, index) =>
    buildFlight({ id: `flight-${index}` }),
  );

  await Promise.all(flights.map((flight) => store.addFlight(buildSavedFlight({ flight }))));

  expect(await readSavedFlights(database)).toHaveLength(20);
});
