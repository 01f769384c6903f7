import { sql } from "kysely";
import { afterAll, beforeAll, expect, it } from "vitest";

import { placeStore } from "../../src/content/content-stores";
import { seedContent } from "../../src/content/seed-content";
import { incrementDatasetRevision } from "../../src/db/dataset-revisions";
import { createMigratedDatabase } from "../support/migrated-database";
import { buildStoredPlace } from "../support/stored-content";

const NOW = new Date("2027-01-09T10:52:00Z");

let database;
let drop;
beforeAll(async () => {
  ({ database, drop } = await createMigratedDatabase());
});
afterAll(() => drop());

function seedPlaces(places) {
  const content = {
    places,
    articles: [],
    cityGuideSections: [],
    cityGuideAttribution: { en: "", tr: "" },
  };
  return seedContent(database, content, NOW);
}

function seedPlace(overrides) {
  return seedPlaces([buildStoredPlace(overrides)]);
}

async function findPlace(id) {
  return (await placeStore.findRecord(database, id))?.content;
}

async function countBlockedConnections() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

it("writes nothing when the content is unchanged", async () => {
  await seedPlace({ id: "unchanged" });

  await seedPlace({ id: "unchanged" });

  expect(await placeStore.findRecord(database, "unchanged")).toMatchObject({ version: 1 });
});

it("applies each content change to a record that staff have not edited", async () => {
  for (const floor of [0, 1, 2]) await seedPlace({ id: "unedited", floor });

  expect(await findPlace("unedited")).toMatchObject({ floor: 2 });
});

it.each([
  { id: "edited", floor: 3 },
  { id: "hidden", isHidden: true },
])("keeps the staff edit %o through later content changes", async (edit) => {
  await seedPlace({ id: edit.id, floor: 0 });
  await placeStore.updateRecord(database, buildStoredPlace(edit), 1, NOW);

  for (const floor of [1, 2]) await seedPlace({ id: edit.id, floor });

  expect(await findPlace(edit.id)).toMatchObject(edit);
});

it("does not restore a record that staff deleted", async () => {
  await seedPlace({ id: "deleted", floor: 0 });
  await placeStore.deleteRecord(database, "deleted", 1, NOW);

  for (const floor of [0, 1]) await seedPlace({ id: "deleted", floor });

  expect(await findPlace("deleted")).toBeUndefined();
});

it("keeps a record that staff created under an id that the content gains later", async () => {
  await placeStore.insertRecords(database, [buildStoredPlace({ id: "created", floor: 3 })], NOW);

  for (const floor of [0, 1]) await seedPlace({ id: "created", floor });

  expect(await findPlace("created")).toMatchObject({ floor: 3 });
});

it("keeps a record that staff deleted and created again", async () => {
  await seedPlace({ id: "recreated", floor: 0 });
  await placeStore.deleteRecord(database, "recreated", 1, NOW);
  await placeStore.insertRecords(database, [buildStoredPlace({ id: "recreated", floor: 3 })], NOW);

  await seedPlace({ id: "recreated", floor: 1 });

  expect(await findPlace("recreated")).toMatchObject({ floor: 3 });
});

it("applies each change once when two servers seed concurrently", async () => {
  for (const floor of [0, 1, 2]) {
    const overrides = { id: "concurrent", floor };
    await Promise.all([seedPlace(overrides), seedPlace(overrides)]);
  }

  expect(await placeStore.findRecord(database, "concurrent")).toMatchObject({ version: 3 });
});

it("deletes an unedited record that the content no longer has", async () => {
  await seedPlace({ id: "removed" });

  await seedPlaces([]);

  expect(await findPlace("removed")).toBeUndefined();
});

it("keeps an edited record that the content no longer has", async () => {
  await seedPlace({ id: "removed-edited" });
  const editedPlace = buildStoredPlace({ id: "removed-edited", floor: 3 });
  await placeStore.updateRecord(database, editedPlace, 1, NOW);

  await seedPlaces([]);

  expect(await findPlace("removed-edited")).toMatchObject({ floor: 3 });
});

it("restores a record that returns to the content", async () => {
  await seedPlace({ id: "restored" });
  await seedPlaces([]);

  await seedPlace({ id: "restored" });

  expect(await findPlace("restored")).toMatchObject({ id: "restored" });
});

it("does not deadlock with a staff deletion in progress", async () => {
  await seedPlace({ id: "locked", floor: 0 });
  let seeding;

  await database.transaction().execute(async (transaction) => {
    await incrementDatasetRevision(transaction, "content", NOW);
    seeding = seedPlace({ id: "locked", floor: 1 });
    await expect.poll(countBlockedConnections).toBe(1);
    await placeStore.deleteRecord(transaction, "locked", 1, NOW);
  });

  await expect(seeding).resolves.toBeUndefined();
});
