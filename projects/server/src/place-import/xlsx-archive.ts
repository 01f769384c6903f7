import { Unzip, UnzipInflate, zipSync } from "fflate";

import { SheetLimitError } from "./table";

const MAX_UNPACKED_BYTES = 25_000_000;
// Deflate expands about 1,000-fold at most, so one slice unpacks to about 4 MB at most.
const SLICE_BYTES = 4096;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;

const XML_PART_PATTERN = /\.(xml|rels)$/;
const ROW_OR_CELL_TAG_PATTERN = /<(?:\w+:)?(row|c)\s[^<>]*>/g;
const REFERENCE_PATTERN = /\sr\s*=\s*["']([^"']*)/;
const ERROR_TYPE_PATTERN = /\st\s*=\s*["']e["']/;
/** A1 to ZZ9999. */
const ALLOWED_CELL_PATTERN = /^[A-Z]{1,2}\d{1,4}$/;

/** Counts the bytes as they are unpacked, since the sizes that an archive declares can be false. */
function unpackXmlParts(file: Buffer): [string, Buffer][] {
  const chunksByName = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (!XML_PART_PATTERN.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByName.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < file.length; offset += SLICE_BYTES) {
    const endOffset = offset + SLICE_BYTES;
    unzip.push(file.subarray(offset, endOffset), endOffset >= file.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new SheetLimitError("This workbook holds too much data.");
    }
  }
  return [...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]);
}

/** The reader allocates every row up to the last one, and every cell up to the last value. */
function checkExtent(xml: string): void {
  for (const [tag, tagName] of xml.matchAll(ROW_OR_CELL_TAG_PATTERN)) {
    const reference = REFERENCE_PATTERN.exec(tag)?.[1];
    if (reference === undefined) continue;
    const isAllowed =
      tagName === "row"
        ? Number(reference) <= MAX_EXCEL_ROW_NUMBER
        : tag.endsWith("/>") || ALLOWED_CELL_PATTERN.test(reference);
    if (!isAllowed) throw new SheetLimitError(`This workbook has data as far as ${reference}.`);
  }
}

/** The reader would return a formula error such as #N/A as an empty cell, which clears a field. */
function convertErrorCellsToText(xml: string): string {
  return xml.replace(ROW_OR_CELL_TAG_PATTERN, (tag) => tag.replace(ERROR_TYPE_PATTERN, ' t="str"'));
}

/**
 * Returns an uncompressed copy of the workbook `file` that is safe to read whole into memory.
 * @throws SheetLimitError
 */
export function repackWorkbook(file: Buffer): Buffer {
  const parts = unpackXmlParts(file).map(([name, content]): [string, Buffer] => {
    const xml = content.toString();
    checkExtent(xml);
    return [name, Buffer.from(convertErrorCellsToText(xml))];
  });
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
}
