import { afterAll, beforeAll, expect, it } from "vitest";

import { articleStore, cityGuideSectionStore, placeStore } from "../../src/content/content-stores";
import { createMigratedDatabase } from "../support/migrated-database";
import { buildStoredArticle, buildStoredPlace } from "../support/stored-content";

const NOW = new Date("2027-01-09T10:52:00Z");
const UNSAFE_BODY = { en: "<p>Hi<script>alert(1)</script></p>", tr: '<p onclick="a()">Selam</p>' };

let database;
let drop;
beforeAll(async () => {
  ({ database, drop } = await createMigratedDatabase());
});
afterAll(() => drop());

async function insertPlace(id) {
  const [record] = await placeStore.insertRecords(database, [buildStoredPlace({ id })], NOW);
  return record.content;
}

it("increments the version on update", async () => {
  const place = await insertPlace("updated");

  const record = await placeStore.updateRecord(database, { ...place, floor: 3 }, 1, NOW);

  expect(record).toMatchObject({ version: 2, content: { floor: 3 } });
});

it("accepts one of two concurrent updates of the same version", async () => {
  const place = await insertPlace("concurrent");

  const records = await Promise.all(
    [0, 1].map((floor) =>
      database
        .transaction()
        .execute((transaction) =>
          placeStore.updateRecord(transaction, { ...place, floor }, 1, NOW),
        ),
    ),
  );

  expect(records.filter(Boolean)).toHaveLength(1);
});

it("refuses to delete with an outdated version", async () => {
  await placeStore.updateRecord(database, await insertPlace("outdated"), 1, NOW);

  await placeStore.deleteRecord(database, "outdated", 1, NOW);

  expect(await placeStore.findRecord(database, "outdated")).toMatchObject({ version: 2 });
});

it("skips an id that exists on insert", async () => {
  const place = await insertPlace("duplicate");

  expect(await placeStore.insertRecords(database, [place], NOW)).toEqual([]);
});

it.each([
  ["an article", articleStore],
  ["a city guide section", cityGuideSectionStore],
])("sanitizes the body of %s on insert", async (_description, store) => {
  const page = buildStoredArticle({ id: "see", body: UNSAFE_BODY });

  const [record] = await store.insertRecords(database, [page], NOW);

  expect(record.content.body).toEqual({ en: "<p>Hi</p>", tr: "<p>Selam</p>" });
});

it("sanitizes the body of an article on update", async () => {
  const article = buildStoredArticle();
  await articleStore.insertRecords(database, [article], NOW);

  const record = await articleStore.updateRecord(
    database,
    { ...article, body: UNSAFE_BODY },
    1,
    NOW,
  );

  expect(record.content.body).toEqual({ en: "<p>Hi</p>", tr: "<p>Selam</p>" });
});
