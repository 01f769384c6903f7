import "server-only";

import { parseConfig } from "./config";

const REQUEST_TIMEOUT_MS = 30_000;

const RELAYED_HEADERS = new Set(["cache-control", "content-disposition", "content-type"]);

export function fetchApi(path: string, options: RequestInit = {}): Promise<Response> {
  return fetch(parseConfig(process.env).apiUrl + path, {
    cache: "no-store",
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    ...options,
  });
}

/** Streams a file from the server to the browser, which talks only to this project. */
export function relayFile({ body, status, headers }: Response): Response {
  return new Response(body, {
    status,
    headers: [...headers].filter(([name]) => RELAYED_HEADERS.has(name)),
  });
}
