import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

/** The samples are third-party data, so they are not in the repository. */
export function getSamplePath(relativePath) {
  const directory = process.env.SAMPLE_DATA_DIR;
  if (!directory) {
    throw new Error("SAMPLE_DATA_DIR is required: the directory that holds feed/ and weather/");
  }
  const samplePath = path.resolve(directory, relativePath);
  if (!existsSync(samplePath)) {
    throw new Error(`${samplePath} does not exist; SAMPLE_DATA_DIR is "${directory}"`);
  }
  return samplePath;
}

export function readSampleJson(relativePath) {
  return JSON.parse(readFileSync(getSamplePath(relativePath), "utf8"));
}

/** Returns one object for each row, keyed by the header row. */
export function readSampleCsv(relativePath) {
  const text = readFileSync(getSamplePath(relativePath), "utf8");
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
