import { createTestClock } from "@leylek/fixtures/factories";
import { shiftByMinutes } from "@leylek/shared";
import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";

import { createMediaCache } from "../../src/media/media-cache";
import { storeMedia } from "../../src/media/media-store";
import { createMigratedDatabase } from "../support/migrated-database";

const EMPTY_CONTENT_CACHE = { getValue: () => ({ locationImages: new Map() }) };

async function cacheExpiredFile() {
  const { database, drop } = await createMigratedDatabase();
  onTestFinished(drop);
  const clock = createTestClock();
  const mediaCache = createMediaCache({ clock, database }, EMPTY_CONTENT_CACHE);
  const rendition = { width: 320, content: Buffer.from("cached") };
  const fileName = await storeMedia(database, "webp", [rendition]);
  await mediaCache.findFile(fileName);
  clock.setNow(shiftByMinutes(clock.getNow(), 60));
  return {
    database,
    readFile: async () => (await mediaCache.findFile(fileName)).content.toString(),
  };
}

it("serves a cached file past its TTL when the reload fails", async () => {
  const { database, readFile } = await cacheExpiredFile();

  await database.schema.dropTable("media").execute();

  expect(await readFile()).toBe("cached");
});

it("serves a cached file past its TTL while the reload is blocked", async () => {
  const { database, readFile } = await cacheExpiredFile();

  const content = await database.transaction().execute(async (transaction) => {
    await sql`lock table media`.execute(transaction);
    return readFile();
  });

  expect(content).toBe("cached");
});
