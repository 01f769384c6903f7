import { getLocalizedText } from "@leylek/shared";
import type {
  AttributionUpdate,
  CityGuideSectionUpdate,
  StaffAttribution,
  StaffCityGuide,
  StaffCityGuideSection,
} from "@leylek/shared/staff";

import {
  attributionStore,
  CITY_GUIDE_ATTRIBUTION_ID,
  cityGuideSectionStore,
  photoStore,
} from "../content/content-stores";
import { compareSections } from "../content/public-content";
import { listContents } from "../content/record-store";
import type { ServerContext } from "../context";
import { toPageFields } from "./page-fields";
import { attachPhotos } from "./photos";
import { createRecordEditor } from "./record-editor";
import { runStaffWrite, type StaffContext } from "./staff-write";

const sectionEditor = createRecordEditor({
  store: cityGuideSectionStore,
  entityType: "city_guide_section",
  noun: "section",
  getLabel: ({ title }) => getLocalizedText(title, "en"),
});

const attributionEditor = createRecordEditor({
  store: attributionStore,
  entityType: "attribution",
  noun: "attribution",
  getLabel: () => "City guide attribution",
});

async function readAttribution({ database }: ServerContext): Promise<StaffAttribution> {
  const record = await attributionEditor.readRecord(database, CITY_GUIDE_ATTRIBUTION_ID);
  return { text: record.content.text, version: record.version };
}

async function readSection(
  { config, database }: ServerContext,
  id: string,
): Promise<StaffCityGuideSection> {
  const { content, version } = await sectionEditor.readRecord(database, id);
  const storedPhotos = await listContents(database, photoStore);
  return attachPhotos({ ...content, version }, storedPhotos, config.PUBLIC_URL);
}

export async function readCityGuide(context: ServerContext): Promise<StaffCityGuide> {
  const records = await cityGuideSectionStore.listRecords(context.database);
  const storedPhotos = await listContents(context.database, photoStore);
  const sections = records
    .map(({ content, version }) => ({ ...content, version }))
    .sort(compareSections)
    .map((section) => attachPhotos(section, storedPhotos, context.config.PUBLIC_URL));
  return { sections, attribution: await readAttribution(context) };
}

export async function saveCityGuideSection(
  context: StaffContext,
  id: string,
  { version, ...page }: CityGuideSectionUpdate,
): Promise<StaffCityGuideSection> {
  await runStaffWrite(context, "content", async (write) => {
    const record = await sectionEditor.readRecordAtVersion(write, id, version);
    const fields = await toPageFields(write, page, record.content);
    await sectionEditor.updateRecord(write, record, fields);
  });
  return readSection(context, id);
}

export async function saveAttribution(
  context: StaffContext,
  { text, version }: AttributionUpdate,
): Promise<StaffAttribution> {
  await runStaffWrite(context, "content", async (write) => {
    const record = await attributionEditor.readRecordAtVersion(
      write,
      CITY_GUIDE_ATTRIBUTION_ID,
      version,
    );
    await attributionEditor.updateRecord(write, record, { text });
  });
  return readAttribution(context);
}
