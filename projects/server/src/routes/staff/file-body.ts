import { type ErrorRequestHandler, raw, type Request, Router } from "express";

import { HttpError } from "../../http/http-error";

const BYTES_PER_MEGABYTE = 1_000_000;

/** Buffers at most `maxBytes`, whatever the Content-Type: a file is judged by its content. */
export function parseFileBody(maxBytes: number): Router {
  const message = `This file is larger than ${maxBytes / BYTES_PER_MEGABYTE} MB. Choose a smaller one.`;
  const handleSizeLimitError: ErrorRequestHandler = (
    error: { type?: string },
    _request,
    _response,
    next,
  ) => {
    next(error.type === "entity.too.large" ? new HttpError(413, "file_too_large", message) : error);
  };
  return Router().use(raw({ type: () => true, limit: maxBytes }), handleSizeLimitError);
}

/** For the handlers behind `parseFileBody`. */
export function getFile(request: Request): Buffer {
  const file: unknown = request.body;
  if (Buffer.isBuffer(file) && file.length > 0) return file;
  throw new HttpError(400, "file_empty", "This file is empty. Choose another.");
}
