import { randomUUID } from "node:crypto";

import { getDatabaseUrl, runMaintenanceQuery } from "@leylek/launcher/database";

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `leylek_test_${randomUUID().replaceAll("-", "")}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
