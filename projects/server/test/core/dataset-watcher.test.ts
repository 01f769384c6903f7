import { afterAll, expect, it, vi } from "vitest";

import { incrementDatasetRevision } from "../../src/db/dataset-revisions";
import { createDatasetWatcher } from "../../src/db/dataset-watcher";
import { createMigratedDatabase } from "../support/migrated-database";

const { database, drop } = await createMigratedDatabase();
afterAll(drop);

const changeDataset = (dataset) => incrementDatasetRevision(database, dataset, new Date());
const countLoads = async (_transaction, _revision, previousCount = 0) => previousCount + 1;

it("reloads a changed dataset once, however many refreshes run", async () => {
  const watcher = createDatasetWatcher(database);
  const cache = await watcher.watchDataset("flights", countLoads);
  await changeDataset("flights");

  await Promise.all([watcher.refreshCaches(), watcher.refreshCaches()]);

  expect(cache.getValue()).toBe(2);
});

it("does not reload when another dataset changes", async () => {
  const watcher = createDatasetWatcher(database);
  const cache = await watcher.watchDataset("flights", countLoads);
  await changeDataset("airlines");

  await watcher.refreshCaches();

  expect(cache.getValue()).toBe(1);
});

async function failFirstReload() {
  const watcher = createDatasetWatcher(database);
  const loadValue = vi.fn(countLoads);
  const cache = await watcher.watchDataset("flights", loadValue);
  loadValue.mockRejectedValueOnce(new Error("load failed"));
  await changeDataset("flights");
  await expect(watcher.refreshCaches()).rejects.toThrow("load failed");
  return { watcher, cache };
}

it("keeps the previous value when a reload fails", async () => {
  const { cache } = await failFirstReload();

  expect(cache.getValue()).toBe(1);
});

it("repeats a failed reload at the next refresh", async () => {
  const { watcher, cache } = await failFirstReload();

  await watcher.refreshCaches();

  expect(cache.getValue()).toBe(2);
});

it("gives concurrent changes distinct revisions", async () => {
  const revisions = await Promise.all(Array.from({ length: 5 }, () => changeDataset("flights")));

  expect(new Set(revisions).size).toBe(5);
});
