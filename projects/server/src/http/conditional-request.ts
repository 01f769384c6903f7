import type { Request } from "express";

// request.fresh is unsuitable: fetch() adds "Cache-Control: no-cache" to a conditional request.
export function hasMatchingEtag(request: Request, etag: string): boolean {
  return request.headers["if-none-match"]?.includes(etag) ?? false;
}
