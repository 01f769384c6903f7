import { getLocalizedText, toAirportIsoTime } from "@leylek/shared";
import {
  type FeaturedOrderInput,
  getPlaceType,
  type PlaceInput,
  type PlaceUpdate,
  type StaffPlace,
  type StaffPlaceList,
} from "@leylek/shared/staff";
import { isEqual, sortBy } from "es-toolkit";

import {
  photoStore,
  placeStore,
  type StoredPhoto,
  type StoredPlace,
} from "../content/content-stores";
import { comparePlaces, toPlacePhoto } from "../content/public-content";
import { listContents, type StoredRecord } from "../content/record-store";
import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { createConflictError } from "./edit-conflict";
import { attachPhotos, storePhotos } from "./photos";
import { createRecordEditor } from "./record-editor";
import { InvalidInputError } from "./staff-input";
import { runStaffWrite, type StaffContext, type StaffWrite } from "./staff-write";

const placeEditor = createRecordEditor({
  store: placeStore,
  entityType: "place",
  noun: "place",
  getLabel: ({ name }) => getLocalizedText(name, "en"),
});

async function readPlacePhotos(database: Database): Promise<StoredPhoto[]> {
  return (await listContents(database, photoStore)).map(toPlacePhoto);
}

function toStaffPlace(
  { content, version, updatedAt }: StoredRecord<StoredPlace>,
  storedPhotos: StoredPhoto[],
  publicUrl: string,
): StaffPlace {
  const place = attachPhotos(content, storedPhotos, publicUrl);
  return { ...place, version, updatedAt: toAirportIsoTime(updatedAt) };
}

async function toStoredFields(
  write: StaffWrite,
  { photos, ...input }: PlaceInput,
  previousPhotoKeys: string[],
): Promise<Omit<StoredPlace, "id" | "featuredRank">> {
  const storedPhotos = await readPlacePhotos(write.transaction);
  return {
    ...input,
    type: getPlaceType(input.category),
    hours: input.open24 ? null : input.hours,
    photoKeys: await storePhotos(write, photos, previousPhotoKeys, storedPhotos),
  };
}

function listFeaturedIds(records: StoredRecord<StoredPlace>[]): string[] {
  const featuredRecords = records.filter(({ content }) => content.featuredRank !== null);
  return sortBy(featuredRecords, [({ content }) => content.featuredRank]).map(({ id }) => id);
}

export async function listPlaces({ config, database }: ServerContext): Promise<StaffPlaceList> {
  const records = await placeStore.listRecords(database);
  const storedPhotos = await readPlacePhotos(database);
  return {
    places: records
      .toSorted((first, second) => comparePlaces(first.content, second.content))
      .map((record) => toStaffPlace(record, storedPhotos, config.PUBLIC_URL)),
    featuredPlaceIds: listFeaturedIds(records),
  };
}

export async function readPlace(
  { config, database }: ServerContext,
  id: string,
): Promise<StaffPlace> {
  const record = await placeEditor.readRecord(database, id);
  return toStaffPlace(record, await readPlacePhotos(database), config.PUBLIC_URL);
}

/** Returns false when `id` already exists. */
export function createPlace(
  context: StaffContext,
  id: string,
  input: PlaceInput,
): Promise<boolean> {
  return runStaffWrite(context, "content", async (write) => {
    const fields = await toStoredFields(write, input, []);
    return placeEditor.createRecord(write, { ...fields, id, featuredRank: null });
  });
}

export async function savePlace(
  context: StaffContext,
  id: string,
  { version, ...input }: PlaceUpdate,
): Promise<StaffPlace> {
  await runStaffWrite(context, "content", async (write) => {
    const record = await placeEditor.readRecordAtVersion(write, id, version);
    const fields = await toStoredFields(write, input, record.content.photoKeys);
    await placeEditor.updateRecord(write, record, fields);
  });
  return readPlace(context, id);
}

export function saveFeaturedOrder(
  context: StaffContext,
  { placeIds, previousPlaceIds }: FeaturedOrderInput,
): Promise<void> {
  return runStaffWrite(context, "content", async (write) => {
    const records = await placeStore.listRecords(write.transaction);
    if (!isEqual(listFeaturedIds(records), previousPlaceIds)) {
      const filter = { entityType: "place", changedField: "featuredRank" } as const;
      throw await createConflictError(write.transaction, "list", filter);
    }
    if (!placeIds.every((placeId) => records.some(({ id }) => id === placeId))) {
      throw new InvalidInputError({ placeIds: "One of these places does not exist." });
    }
    for (const record of records) {
      const index = placeIds.indexOf(record.id);
      const featuredRank = index === -1 ? null : index + 1;
      await placeEditor.updateRecord(write, record, { featuredRank });
    }
  });
}
