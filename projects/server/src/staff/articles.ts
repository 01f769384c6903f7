import { getLocalizedText } from "@leylek/shared";
import type {
  ArticleInput,
  ArticleUpdate,
  StaffArticle,
  StaffArticleList,
} from "@leylek/shared/staff";

import { articleStore, photoStore } from "../content/content-stores";
import { compareArticles } from "../content/public-content";
import { listContents } from "../content/record-store";
import type { ServerContext } from "../context";
import { toPageFields } from "./page-fields";
import { attachPhotos } from "./photos";
import { createRecordEditor } from "./record-editor";
import { runStaffWrite, type StaffContext } from "./staff-write";

const articleEditor = createRecordEditor({
  store: articleStore,
  entityType: "article",
  noun: "article",
  getLabel: ({ title }) => getLocalizedText(title, "en"),
});

export async function listArticles({ config, database }: ServerContext): Promise<StaffArticleList> {
  const records = await articleStore.listRecords(database);
  const storedPhotos = await listContents(database, photoStore);
  const articles = records
    .map(({ content, version }) => ({ ...content, version }))
    .sort(compareArticles)
    .map((article) => attachPhotos(article, storedPhotos, config.PUBLIC_URL));
  return { articles };
}

export async function readArticle(
  { config, database }: ServerContext,
  id: string,
): Promise<StaffArticle> {
  const { content, version } = await articleEditor.readRecord(database, id);
  const storedPhotos = await listContents(database, photoStore);
  return attachPhotos({ ...content, version }, storedPhotos, config.PUBLIC_URL);
}

/** Returns false when `id` already exists. */
export function createArticle(
  context: StaffContext,
  id: string,
  { section, sortOrder, isHidden, ...page }: ArticleInput,
): Promise<boolean> {
  return runStaffWrite(context, "content", async (write) => {
    const fields = await toPageFields(write, page);
    return articleEditor.createRecord(write, { ...fields, id, section, sortOrder, isHidden });
  });
}

export async function saveArticle(
  context: StaffContext,
  id: string,
  { version, section, sortOrder, isHidden, ...page }: ArticleUpdate,
): Promise<StaffArticle> {
  await runStaffWrite(context, "content", async (write) => {
    const record = await articleEditor.readRecordAtVersion(write, id, version);
    const fields = await toPageFields(write, page, record.content);
    await articleEditor.updateRecord(write, record, { ...fields, section, sortOrder, isHidden });
  });
  return readArticle(context, id);
}
