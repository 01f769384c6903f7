import { buildAd, buildArticle, buildPhotoCredit, buildPlace } from "@leylek/fixtures/factories";

import { createDatabase } from "../../src/db/database";
import { createLogger } from "../../src/lib/logger";
import { startTestServer } from "./test-server";

export function buildStoredPlace(overrides = {}) {
  const { photos, side, featured, locationImageUrls, ...place } = buildPlace();
  return { ...place, photoKeys: [], isHidden: false, ...overrides };
}

export function buildStoredArticle(overrides = {}) {
  const { photos, ...article } = buildArticle({ id: "example-article" });
  return { ...article, photoKeys: [], isHidden: false, sortOrder: 1, ...overrides };
}

export function buildStoredPhoto(key, creditOverrides = {}) {
  const credit = buildPhotoCredit(creditOverrides);
  return { id: key, fileName: `${key}.webp`, credit, sourceChecksum: null };
}

export function buildStoredAd(overrides = {}) {
  const { imageUrl, ...ad } = buildAd();
  return { ...ad, creativeFileName: "creative.webp", ...overrides };
}

/** Starts a test server with `database`, a separate connection pool like that of another process. */
export async function startServerWithDatabase() {
  const server = await startTestServer();
  const database = createDatabase(server.databaseUrl, createLogger("silent"));
  return {
    ...server,
    database,
    async stop() {
      await database.destroy();
      await server.stop();
    },
  };
}
