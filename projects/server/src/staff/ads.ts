import { getAdState, toAirportIsoTime } from "@leylek/shared";
import type { AdInput, AdUpdate, StaffAd, StaffAdList } from "@leylek/shared/staff";

import { adStore, type StoredAd } from "../ads/ad-store";
import type { StoredRecord } from "../content/record-store";
import type { ServerContext } from "../context";
import { getMediaUrl } from "../media/media-store";
import { retainImage } from "./images";
import { createRecordEditor } from "./record-editor";
import { runStaffWrite, type StaffContext, type StaffWrite } from "./staff-write";

const adEditor = createRecordEditor({
  store: adStore,
  entityType: "ad",
  noun: "ad",
  getLabel: ({ altText }) => altText,
});

function toStaffAd(
  { config, clock }: ServerContext,
  { content, version, updatedAt }: StoredRecord<StoredAd>,
): StaffAd {
  return {
    ...content,
    imageUrl: getMediaUrl(config.PUBLIC_URL, content.creativeFileName),
    startsAt: toAirportIsoTime(content.startsAt),
    endsAt: toAirportIsoTime(content.endsAt),
    state: getAdState(content, clock.getNow()),
    version,
    updatedAt: toAirportIsoTime(updatedAt),
  };
}

function retainCreative({ transaction }: StaffWrite, input: AdInput): Promise<void> {
  return retainImage(transaction, "ad-creative", input.creativeFileName, "creativeFileName");
}

export async function listAds(context: ServerContext): Promise<StaffAdList> {
  const records = await adStore.listRecords(context.database);
  const ads = records
    .map((record) => toStaffAd(context, record))
    .sort((first, second) => Date.parse(second.endsAt) - Date.parse(first.endsAt));
  return { ads };
}

export async function readAd(context: ServerContext, id: string): Promise<StaffAd> {
  return toStaffAd(context, await adEditor.readRecord(context.database, id));
}

/** Returns false when `id` already exists. */
export function createAd(context: StaffContext, id: string, input: AdInput): Promise<boolean> {
  return runStaffWrite(context, "ads", async (write) => {
    await retainCreative(write, input);
    return adEditor.createRecord(write, { ...input, id });
  });
}

export async function saveAd(
  context: StaffContext,
  id: string,
  { version, ...input }: AdUpdate,
): Promise<StaffAd> {
  await runStaffWrite(context, "ads", async (write) => {
    await retainCreative(write, input);
    await adEditor.updateRecord(
      write,
      await adEditor.readRecordAtVersion(write, id, version),
      input,
    );
  });
  return readAd(context, id);
}

export function deleteAd(context: StaffContext, id: string, version: number): Promise<void> {
  return runStaffWrite(context, "ads", async (write) => {
    await adEditor.deleteRecord(write, await adEditor.readRecordAtVersion(write, id, version));
  });
}
