import * as z from "zod";

import { USER_AGENT } from "../lib/user-agent";
import type { Board } from "./boards";

/** The feed returns no more rows than this, whatever `pageSize` asks for. */
export const PAGE_SIZE = 50;

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 5_000_000;

const envelopeSchema = z.object({
  status: z.literal(true),
  result: z.object({
    data: z.object({ flights: z.array(z.unknown()) }),
    showMoreFlightsBtn: z.boolean().nullish(),
    newStartDate: z.string().nullish(),
  }),
});

export class FeedStatusError extends Error {
  readonly retryAfterHeader: string | null;

  constructor(response: Response) {
    super(`Feed answered with HTTP status ${response.status}`);
    this.retryAfterHeader = response.headers.get("retry-after");
  }
}

interface PageRequest {
  board: Board;
  /** A date, or a time without an offset. */
  cursor: string;
  isFirstPage: boolean;
}

interface Page {
  rows: unknown[];
  /** Null on the last page. */
  nextCursor: string | null;
}

async function readLimitedBody(body: AsyncIterable<Uint8Array> | null): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new Error(`Feed response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function parsePage(body: string): Page {
  try {
    const { result } = envelopeSchema.parse(JSON.parse(body));
    const nextCursor = result.showMoreFlightsBtn && result.newStartDate;
    return { rows: result.data.flights, nextCursor: nextCursor || null };
  } catch (error) {
    throw new Error("Feed response is not a flight board in JSON", { cause: error });
  }
}

export async function fetchPage(
  feedUrl: string,
  { board, cursor, isFirstPage }: PageRequest,
  signal: AbortSignal,
): Promise<Page> {
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(feedUrl, {
      method: "POST",
      headers: {
        Accept: "application/json",
        "User-Agent": USER_AGENT,
        "X-Requested-With": "XMLHttpRequest",
      },
      body: new URLSearchParams({
        nature: board.direction === "departure" ? "1" : "0",
        isInternational: board.scope === "international" ? "1" : "0",
        searchTerm: "",
        pageSize: String(PAGE_SIZE),
        date: cursor,
        endDate: "",
        culture: "tr",
        clickedButton: isFirstPage ? "" : "moreFlight",
      }),
      redirect: "manual",
      signal: AbortSignal.any([signal, timeoutSignal]),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new FeedStatusError(response);
    }
    return parsePage(await readLimitedBody(response.body));
  } catch (error) {
    if (timeoutSignal.aborted) {
      throw new Error(`Feed request timed out after ${REQUEST_TIMEOUT_MS} ms`, { cause: error });
    }
    // fetch reports every network failure as a TypeError with the message "fetch failed".
    if (error instanceof TypeError) throw new Error("Feed connection failed", { cause: error });
    throw error;
  }
}
