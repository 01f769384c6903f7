import { type CityGuideSectionContent, toAirportIsoTime } from "@leylek/shared";
import { type PageInput, pageInputSchema } from "@leylek/shared/staff";
import { isEqual, mapValues } from "es-toolkit";

import { sanitizeArticleHtml } from "../content/article-html";
import { photoStore } from "../content/content-stores";
import { listContents } from "../content/record-store";
import { storePhotos } from "./photos";
import { parseStaffInput } from "./staff-input";
import type { StaffWrite } from "./staff-write";

type PageFields = Omit<CityGuideSectionContent, "id">;

/** Returns the stored fields that an article and a city guide section have in common. */
export async function toPageFields(
  write: StaffWrite,
  input: PageInput,
  previous?: PageFields,
): Promise<PageFields> {
  // Sanitizing can leave a body without text, so the result is validated again.
  const { photos, ...text } = parseStaffInput(pageInputSchema, {
    ...input,
    body: mapValues(input.body, (html) => sanitizeArticleHtml(html)),
  });
  const storedPhotos = await listContents(write.transaction, photoStore);
  const photoKeys = await storePhotos(write, photos, previous?.photoKeys ?? [], storedPhotos);

  // Travellers judge a fare or a rule by this date, so only a change to the text moves it.
  const isTextUnchanged = previous !== undefined && isEqual(previous, { ...previous, ...text });
  const updatedAt = isTextUnchanged ? previous.updatedAt : toAirportIsoTime(write.now);
  return { ...text, photoKeys, updatedAt };
}
