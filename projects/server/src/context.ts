import type { Logger } from "pino";
import type { Registry } from "prom-client";

import type { Config } from "./config";
import type { Database } from "./db/database";
import type { DatasetWatcher } from "./db/dataset-watcher";

export interface Clock {
  getNow: () => Date;
}

/** What every feature of the server receives. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  clock: Clock;
  database: Database;
  datasetWatcher: DatasetWatcher;
  metricsRegistry: Registry;
}
