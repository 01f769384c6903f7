import { createTestClock } from "@leylek/fixtures/factories";
import { shiftByMinutes } from "@leylek/shared";
import { expect, it, onTestFinished } from "vitest";

import { createMediaCache } from "../../src/media/media-cache";
import { storeMedia } from "../../src/media/media-store";
import { createMigratedDatabase } from "../support/migrated-database";

const EMPTY_CONTENT_CACHE = { getValue: () => ({ locationImages: new Map() }) };

it("serves a cached file past its TTL when the reload fails", async () => {
  const { database, drop } = await createMigratedDatabase();
  onTestFinished(drop);
  const clock = createTestClock();
  const mediaCache = createMediaCache({ clock, database }, EMPTY_CONTENT_CACHE);
  const rendition = { width: 320, content: Buffer.from("cached") };
  const fileName = await storeMedia(database, "webp", [rendition]);
  await mediaCache.findFile(fileName);

  clock.setNow(shiftByMinutes(clock.getNow(), 60));
  await database.schema.dropTable("media").execute();

  expect((await mediaCache.findFile(fileName)).content.toString()).toBe("cached");
});
