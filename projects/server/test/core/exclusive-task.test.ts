import { createTestDatabase } from "@leylek/launcher/database";
import { afterAll, expect, it, onTestFinished } from "vitest";

import { startExclusiveTask } from "../../src/db/exclusive-task";
import { createLogger } from "../../src/lib/logger";
import { startDatabaseProxy } from "../support/database-proxy";

const database = await createTestDatabase();
afterAll(database.drop);

function startRecordingTask(label, databaseUrl, events) {
  const context = { config: { DATABASE_URL: databaseUrl }, logger: createLogger("silent") };
  const task = startExclusiveTask(context, "sample task", () => {
    events.push(`${label} started`);
    return { stop: async () => events.push(`${label} stopped`) };
  });
  onTestFinished(task.stop);
  return task;
}

it.each([
  ["stops", ({ holder }) => holder.stop()],
  ["has a stalled connection", ({ proxy }) => proxy.stallConnections()],
])("moves the task without overlap when the lock holder %s", async (_description, applyFault) => {
  const events = [];
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.stop);
  const holder = startRecordingTask("holder", proxy.url, events);
  await expect.poll(() => events).toEqual(["holder started"]);
  startRecordingTask("standby", database.url, events);

  await applyFault({ holder, proxy });

  await expect.poll(() => events).toEqual(["holder started", "holder stopped", "standby started"]);
});
