import { readFile } from "node:fs/promises";

import * as z from "zod";

/** A data file is missing, malformed or invalid. The message names the file. */
export class DataFileError extends Error {
  constructor(filePath: string, reason: string) {
    super(`${filePath}: ${reason}`);
  }
}

/** Validates `data`, which comes from the content or the name of the file at `filePath`. */
export function validateFileData<Output>(
  filePath: string,
  schema: z.ZodType<Output>,
  data: unknown,
): Output {
  const result = schema.safeParse(data);
  if (!result.success) throw new DataFileError(filePath, z.prettifyError(result.error));
  return result.data;
}

export async function readDataFile<Output>(
  filePath: string,
  parseText: (text: string) => unknown,
  schema: z.ZodType<Output>,
): Promise<Output> {
  let data: unknown;
  try {
    // TextDecoder removes the byte order mark that some editors write.
    data = parseText(new TextDecoder("utf-8", { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new DataFileError(filePath, (error as Error).message);
  }
  return validateFileData(filePath, schema, data);
}
