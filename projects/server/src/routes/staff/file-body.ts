import { promisify } from "node:util";

import { raw, type Request, type Response } from "express";

import { HttpError } from "../../http/http-error";

const BYTES_PER_MEGABYTE = 1_000_000;

/**
 * Returns the request body, whatever its Content-Type: a file is judged by its content.
 * @throws HttpError 413, without buffering more than `maxBytes`.
 */
export async function readFileBody(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Buffer> {
  const parseBody = promisify(raw({ type: () => true, limit: maxBytes }));
  try {
    await parseBody(request, response);
  } catch (error) {
    if ((error as { type?: string }).type !== "entity.too.large") throw error;
    const message = `This file is larger than ${maxBytes / BYTES_PER_MEGABYTE} MB. Choose a smaller one.`;
    throw new HttpError(413, "file_too_large", message);
  }
  const file: unknown = request.body;
  if (Buffer.isBuffer(file) && file.length > 0) return file;
  throw new HttpError(400, "file_empty", "This file is empty. Choose another.");
}
