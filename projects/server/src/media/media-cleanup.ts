import { sql } from "kysely";

import type { Database } from "../db/database";
import { lockDataset } from "../db/dataset-revisions";
import { getExpiryTime } from "./media-expiry";
import { SVG_CONTENT_TYPE } from "./media-store";

/** A library photo has a source checksum, and stays available to content that names its key later. */
async function deleteUnusedPhotoRecords(transaction: Database): Promise<void> {
  await sql`
    delete from photos
    where content ->> 'sourceChecksum' is null and id not in (
      select jsonb_array_elements_text(content -> 'photoKeys') from places
      union select jsonb_array_elements_text(content -> 'photoKeys') from articles
      union select jsonb_array_elements_text(content -> 'photoKeys') from city_guide_sections
    )
  `.execute(transaction);
}

/**
 * Sets the expiry of each unused image and clears that of each used one. An ad or a logo that is
 * saved concurrently may get an expiry, which the next run clears within the grace period.
 * Drawn logos are not uploads, and never expire.
 */
async function updateExpiryTimes(transaction: Database, now: Date): Promise<void> {
  await sql`
    with used_files as (
      select content ->> 'fileName' from photos
      union select content ->> 'creativeFileName' from ads
      union select logo_file_name from airlines
    ), cleared_files as (
      update media set expires_at = null
      where expires_at is not null and file_name in (select * from used_files)
    )
    update media set expires_at = ${getExpiryTime(now)}
    where expires_at is null and file_name not in (select * from used_files)
      and content_type <> ${SVG_CONTENT_TYPE}
  `.execute(transaction);
}

/** Starts the retention period of each image that no record uses, and deletes the expired ones. */
export async function cleanUpMedia(database: Database, now: Date): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // A concurrent save could otherwise reuse a photo record that is being deleted.
    await lockDataset(transaction, "content");
    await deleteUnusedPhotoRecords(transaction);
    await updateExpiryTimes(transaction, now);
    await transaction.deleteFrom("media").where("expiresAt", "<=", now).execute();
  });
}
