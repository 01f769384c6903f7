import { normalizeSearchText } from "../text";
import type { FlightSearchIndex, FlightSearchResult, SearchEntry } from "./flightSearchIndex";

const MIN_QUERY_LENGTH = 2;
const CARRIER_CODE_LENGTHS = [2, 3];
const NUMBER_PATTERN = /^\d+[a-z]?$/;

/** Lower ranks are listed first. */
const MATCH_RANKS = { exactNumber: 0, numberPrefix: 1, name: 2 };

interface Match {
  entry: SearchEntry;
  rank: number;
}

/** `numberText` is the query without its carrier code. Empty, it matches every entry. */
function matchNumber(entries: SearchEntry[], numberText: string): Match[] {
  if (numberText !== "" && !NUMBER_PATTERN.test(numberText)) return [];
  const numberKey = numberText.replace(/^0+/, "");
  return entries
    .filter((entry) => entry.numberKey.startsWith(numberKey))
    .map((entry) => ({
      entry,
      rank: entry.numberKey === numberKey ? MATCH_RANKS.exactNumber : MATCH_RANKS.numberPrefix,
    }));
}

function findMatches(index: FlightSearchIndex, text: string): Match[][] {
  const carrierMatches = CARRIER_CODE_LENGTHS.filter((length) => length <= text.length).map(
    (length) =>
      matchNumber(index.entriesByCarrier.get(text.slice(0, length)) ?? [], text.slice(length)),
  );
  const nameMatches = index.namedGroups
    .filter((group) => group.terms.some((term) => term.startsWith(text)))
    .map((group) => group.entries.map((entry) => ({ entry, rank: MATCH_RANKS.name })));
  return [matchNumber(index.entries, text), ...carrierMatches, ...nameMatches];
}

/** A match on the flight itself wins over one on a codeshare; otherwise the lower rank wins. */
function isBetterMatch(match: Match, other: Match): boolean {
  const isOperating = match.entry.result.codeshare === null;
  const isOtherOperating = other.entry.result.codeshare === null;
  return isOperating === isOtherOperating ? match.rank < other.rank : isOperating;
}

/** Returns the best match of each flight, in scheduled order. */
function selectBestMatches(matchGroups: Match[][], flightCount: number): Match[] {
  const bestMatches = new Array<Match | null>(flightCount).fill(null);
  for (const matches of matchGroups) {
    for (const match of matches) {
      const other = bestMatches[match.entry.flightIndex];
      if (!other || isBetterMatch(match, other)) bestMatches[match.entry.flightIndex] = match;
    }
  }
  return bestMatches.filter((match) => match !== null);
}

export function isSearchQuery(query: string): boolean {
  return query.replace(/\s/g, "").length >= MIN_QUERY_LENGTH;
}

/**
 * Returns one result for each matching flight: exact numbers, then number prefixes, then names.
 * Within each rank, relevant flights come first and the order is the scheduled one.
 */
export function searchFlights(
  index: FlightSearchIndex,
  query: string,
  now: Date,
): FlightSearchResult[] {
  const text = normalizeSearchText(query);
  if (!isSearchQuery(text)) return [];

  const nowMs = now.getTime();
  const matches = selectBestMatches(findMatches(index, text), index.flightCount);
  return Object.values(MATCH_RANKS).flatMap((rank) => {
    const rankMatches = matches.filter((match) => match.rank === rank);
    const relevantMatches = rankMatches.filter(({ entry }) => nowMs < entry.relevanceEndMs);
    const pastMatches = rankMatches.filter(({ entry }) => nowMs >= entry.relevanceEndMs);
    return relevantMatches.concat(pastMatches).map(({ entry }) => entry.result);
  });
}
