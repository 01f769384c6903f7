import type { Database } from "./database";
import { type Dataset, type DatasetRevision, readDatasetRevisions } from "./dataset-revisions";

const INITIAL_REVISION: DatasetRevision = { revision: 0, updatedAt: new Date(0) };

/** Builds a cached value. `transaction` shows the database exactly as it was at `revision`. */
type DatasetLoader<Value> = (
  transaction: Database,
  revision: DatasetRevision,
  previousValue: Value | undefined,
) => Promise<Value>;

export interface DatasetCache<Value> {
  /** Never queries, so it keeps answering while the database is unreachable. */
  getValue: () => Value;
}

export interface DatasetWatcher {
  watchDataset: <Value>(
    dataset: Dataset,
    loadValue: DatasetLoader<Value>,
  ) => Promise<DatasetCache<Value>>;
  /** Reloads each cache whose dataset has a new revision, whichever process wrote it. */
  refreshCaches: () => Promise<void>;
}

export function createDatasetWatcher(database: Database): DatasetWatcher {
  const reloaders: ((revisions: Map<string, DatasetRevision>) => Promise<void>)[] = [];
  let lastRefresh = Promise.resolve();

  async function watchDataset<Value>(
    dataset: Dataset,
    loadValue: DatasetLoader<Value>,
  ): Promise<DatasetCache<Value>> {
    function loadEntry(previousValue?: Value): Promise<{ revision: number; value: Value }> {
      return database
        .transaction()
        .setIsolationLevel("repeatable read")
        .execute(async (transaction) => {
          const current =
            (await readDatasetRevisions(transaction)).get(dataset) ?? INITIAL_REVISION;
          const value = await loadValue(transaction, current, previousValue);
          return { revision: current.revision, value };
        });
    }

    let entry = await loadEntry();
    reloaders.push(async (revisions) => {
      const { revision } = revisions.get(dataset) ?? INITIAL_REVISION;
      if (revision !== entry.revision) entry = await loadEntry(entry.value);
    });
    return { getValue: () => entry.value };
  }

  async function reloadChangedDatasets(): Promise<void> {
    const revisions = await readDatasetRevisions(database);
    for (const reloadIfChanged of reloaders) await reloadIfChanged(revisions);
  }

  // Refreshes run one after another, so an older value never replaces a newer one.
  function refreshCaches(): Promise<void> {
    lastRefresh = lastRefresh.then(reloadChangedDatasets, reloadChangedDatasets);
    return lastRefresh;
  }

  return { watchDataset, refreshCaches };
}
