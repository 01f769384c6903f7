import { readdir } from "node:fs/promises";
import path from "node:path";

import {
  articleSectionSchema,
  type CityGuideSectionContent,
  cityGuideSectionIdSchema,
  type DailyHours,
  type LocalizedText,
  localizedTextSchema,
  placeCategorySchema,
} from "@leylek/shared";
import { getPlaceType } from "@leylek/shared/staff";
import { daysInWeek } from "date-fns/constants";
import { parse as parseYaml } from "yaml";

import { CONTENT_DIRECTORY } from "../content-directory";
import { pageFileSchema, placeFileSchema } from "./content-file-schemas";
import type { StoredArticle, StoredPlace } from "./content-stores";
import { DataFileError, readDataFile, validateFileData } from "./data-file";

const ARTICLE_FILE_NAME_PATTERN = /^(\d+)-(.+)\.yaml$/;

export interface InitialContent {
  places: StoredPlace[];
  articles: StoredArticle[];
  cityGuideSections: CityGuideSectionContent[];
  cityGuideAttribution: LocalizedText;
}

async function readPlaceFile(filePath: string): Promise<StoredPlace[]> {
  const category = validateFileData(filePath, placeCategorySchema, path.parse(filePath).name);
  const brands = await readDataFile(filePath, parseYaml, placeFileSchema);
  return brands.flatMap(({ outlets, ...brand }) =>
    outlets.map(({ hours, ...outlet }) => ({
      ...brand,
      ...outlet,
      type: getPlaceType(category),
      category,
      hours: typeof hours === "object" ? Array<DailyHours>(daysInWeek).fill(hours) : null,
      open24: hours === "24h",
      isHidden: false,
    })),
  );
}

async function readArticleFile(filePath: string): Promise<StoredArticle[]> {
  const [, sortOrder, id] = ARTICLE_FILE_NAME_PATTERN.exec(path.basename(filePath)) ?? [];
  if (id === undefined) throw new DataFileError(filePath, "expected a name as <NN>-<id>.yaml");
  const directoryName = path.basename(path.dirname(filePath));
  const section = validateFileData(filePath, articleSectionSchema, directoryName);
  const page = await readDataFile(filePath, parseYaml, pageFileSchema);
  return [{ ...page, id, section, sortOrder: Number(sortOrder), isHidden: false }];
}

/** Reads every YAML file below `directory` and rejects an id that occurs twice. */
async function readRecordFiles<Content extends { id: string }>(
  directory: string,
  readRecordFile: (filePath: string) => Promise<Content[]>,
): Promise<Content[]> {
  const relativePaths = await readdir(directory, { recursive: true });
  const contentsById = new Map<string, Content>();
  for (const relativePath of relativePaths.filter((name) => name.endsWith(".yaml")).sort()) {
    const filePath = path.join(directory, relativePath);
    for (const content of await readRecordFile(filePath)) {
      if (contentsById.has(content.id)) {
        throw new DataFileError(filePath, `duplicate id "${content.id}"`);
      }
      contentsById.set(content.id, content);
    }
  }
  return [...contentsById.values()];
}

function readCityGuideSections(directory: string): Promise<CityGuideSectionContent[]> {
  return Promise.all(
    cityGuideSectionIdSchema.options.map(async (id) => ({
      id,
      ...(await readDataFile(path.join(directory, `${id}.yaml`), parseYaml, pageFileSchema)),
    })),
  );
}

/** @throws DataFileError that names the first invalid file. */
export async function loadInitialContent(directory = CONTENT_DIRECTORY): Promise<InitialContent> {
  const cityGuideDirectory = path.join(directory, "city-guide");
  const attributionPath = path.join(cityGuideDirectory, "attribution.yaml");
  return {
    places: await readRecordFiles(path.join(directory, "places"), readPlaceFile),
    articles: await readRecordFiles(path.join(directory, "articles"), readArticleFile),
    cityGuideSections: await readCityGuideSections(cityGuideDirectory),
    cityGuideAttribution: await readDataFile(attributionPath, parseYaml, localizedTextSchema),
  };
}
