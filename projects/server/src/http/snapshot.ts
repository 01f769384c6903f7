import { hash } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";

import type { Request, Response } from "express";

import { hasMatchingEtag } from "./conditional-request";

const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } };
const ETAG_LENGTH = 16;

const compressGzip = promisify(zlib.gzip);
const compressBrotli = promisify(zlib.brotliCompress);

type ContentEncoding = "br" | "gzip" | "identity";

/** A JSON response, serialized and compressed once for all the requests that it answers. */
export interface Snapshot {
  /** Derived from the content alone, so every server process gives the same one. */
  etag: string;
  bodies: Record<ContentEncoding, Buffer>;
}

export async function createSnapshot(content: object, etagPrefix = ""): Promise<Snapshot> {
  const identity = Buffer.from(JSON.stringify(content));
  const [br, gzip] = await Promise.all([
    compressBrotli(identity, BROTLI_OPTIONS),
    compressGzip(identity),
  ]);
  const digest = hash("sha256", identity, "base64url").slice(0, ETAG_LENGTH);
  // A small result of zlib is a view of its 16 KB work buffer; a copy does not retain that buffer.
  const bodies = { br: Buffer.from(br), gzip: Buffer.from(gzip), identity };
  return { etag: `W/"${etagPrefix}${digest}"`, bodies };
}

// Asked for both at once, Express picks the one that the client lists first, which is gzip.
function selectEncoding(request: Request): ContentEncoding {
  if (request.acceptsEncodings("br")) return "br";
  return request.acceptsEncodings("gzip") ? "gzip" : "identity";
}

export function sendSnapshot(request: Request, response: Response, snapshot: Snapshot): void {
  response.setHeader("ETag", snapshot.etag);
  response.setHeader("Cache-Control", "no-cache");
  response.vary("Accept-Encoding");

  if (hasMatchingEtag(request, snapshot.etag)) {
    response.status(304).end();
    return;
  }

  const encoding = selectEncoding(request);
  const body = snapshot.bodies[encoding];
  if (encoding !== "identity") response.setHeader("Content-Encoding", encoding);
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  response.setHeader("Content-Length", body.length);
  response.end(body);
}
