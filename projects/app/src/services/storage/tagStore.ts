import { notifiedStateSchema } from "@leylek/shared";
import * as z from "zod";

import type { LocalDatabase } from "../../dependencies";
import { readJsonRows } from "./jsonRows";

const tagSchema = z.object({
  flightId: z.string(),
  /** `pending` means that the server may or may not have the tag. */
  status: z.enum(["pending", "confirmed", "refused"]),
  /** The flight as the traveller saw it on turning alerts on. Kept until the server answers. */
  lastSeenState: notifiedStateSchema.optional(),
});

/** What the phone knows about one of its tags on the server. */
export type Tag = z.infer<typeof tagSchema>;

export interface TagStore {
  getTag: (flightId: string) => Tag | undefined;
  listTags: () => Tag[];
  writeTag: (tag: Tag) => Promise<void>;
  deleteTag: (flightId: string) => Promise<void>;
}

export function readTags(database: LocalDatabase): Promise<Tag[]> {
  return readJsonRows(database, "tags", tagSchema);
}

export function createTagStore(
  database: LocalDatabase,
  initialTags: Tag[],
  onChange: (tags: Tag[]) => void,
): TagStore {
  const tagsByFlightId = new Map(initialTags.map((tag) => [tag.flightId, tag]));

  function listTags(): Tag[] {
    return [...tagsByFlightId.values()];
  }

  return {
    getTag: (flightId) => tagsByFlightId.get(flightId),
    listTags,
    async writeTag(tag) {
      const json = JSON.stringify(tag);
      if (json === JSON.stringify(tagsByFlightId.get(tag.flightId))) return;
      await database.runAsync("replace into tags (flight_id, json) values (?, ?)", [
        tag.flightId,
        json,
      ]);
      tagsByFlightId.set(tag.flightId, tag);
      onChange(listTags());
    },
    async deleteTag(flightId) {
      await database.runAsync("delete from tags where flight_id = ?", [flightId]);
      tagsByFlightId.delete(flightId);
      onChange(listTags());
    },
  };
}
