import { normalizeSearchText } from "../text";
import type { FlightSearchIndex, FlightSearchResult, SearchEntry } from "./flightSearchIndex";

const MIN_QUERY_LENGTH = 2;
const CARRIER_CODE_LENGTHS = [2, 3];
const NUMBER_PATTERN = /^\d+[a-z]?$/;
const STOP_WORDS = ["to", "from"];

/** Lower ranks are listed first. */
const MATCH_RANKS = { exactNumber: 0, numberPrefix: 1, name: 2 };

interface Match {
  entry: SearchEntry;
  rank: number;
}

/** A broad query matches thousands of entries, so they share one rank and are not copied. */
interface MatchGroup {
  entries: SearchEntry[];
  rank: number;
}

/** `numberText` is the query without its carrier code. Empty or all zeros, it matches every entry. */
function matchNumber(entries: SearchEntry[], numberText: string): MatchGroup[] {
  if (numberText !== "" && !NUMBER_PATTERN.test(numberText)) return [];
  const numberKey = numberText.replace(/^0+/, "");
  if (numberKey === "") return [{ entries, rank: MATCH_RANKS.numberPrefix }];

  const prefixEntries = entries.filter((entry) => entry.numberKey.startsWith(numberKey));
  const exactEntries = prefixEntries.filter((entry) => entry.numberKey === numberKey);
  return [
    { entries: exactEntries, rank: MATCH_RANKS.exactNumber },
    { entries: prefixEntries, rank: MATCH_RANKS.numberPrefix },
  ];
}

function findMatches(index: FlightSearchIndex, text: string): MatchGroup[] {
  const carrierMatches = CARRIER_CODE_LENGTHS.filter((length) => length <= text.length).flatMap(
    (length) =>
      matchNumber(index.entriesByCarrier.get(text.slice(0, length)) ?? [], text.slice(length)),
  );
  const nameMatches = index.namedGroups
    .filter((group) => group.terms.some((term) => term.startsWith(text)))
    .map(({ entries }) => ({ entries, rank: MATCH_RANKS.name }));
  return [...matchNumber(index.entries, text), ...carrierMatches, ...nameMatches];
}

function listQueryWords(query: string): string[] {
  const words = query.split(/[\s,]+/).map(normalizeSearchText);
  return [...new Set(words)].filter((word) => word !== "" && !STOP_WORDS.includes(word));
}

function intersectEntries(entries: SearchEntry[], otherEntries: SearchEntry[]): SearchEntry[] {
  const otherEntrySet = new Set(otherEntries);
  return entries.filter((entry) => otherEntrySet.has(entry));
}

// concat copies in bulk, whereas flatMap visits each of thousands of entries.
function listEntries(matchGroups: MatchGroup[]): SearchEntry[] {
  return new Array<SearchEntry>().concat(...matchGroups.map((group) => group.entries));
}

/**
 * Returns the entries that all of `words` match, ranked as names unless a word matches a number.
 * An airline and a number have to belong together: "tk 9" does not find a codeshare XX9000.
 */
function findWordMatches(index: FlightSearchIndex, words: string[]): MatchGroup[] {
  const wordMatches = words.map((word) => findMatches(index, word));
  const [firstEntries = [], ...otherEntryLists] = wordMatches.map(listEntries);
  const commonEntries = otherEntryLists.reduce(intersectEntries, firstEntries);
  const numberMatches = wordMatches
    .flat()
    .filter(({ rank }) => rank !== MATCH_RANKS.name)
    .map(({ entries, rank }) => ({ entries: intersectEntries(commonEntries, entries), rank }));
  return [...numberMatches, { entries: commonEntries, rank: MATCH_RANKS.name }];
}

/** A match on the flight itself wins over one on a codeshare; otherwise the lower rank wins. */
function isBetterMatch(entry: SearchEntry, rank: number, other: Match): boolean {
  const isOperating = entry.result.codeshare === null;
  const isOtherOperating = other.entry.result.codeshare === null;
  return isOperating === isOtherOperating ? rank < other.rank : isOperating;
}

/** Returns the best match of each flight, in scheduled order. */
function selectBestMatches(matchGroups: MatchGroup[], flightCount: number): Match[] {
  const bestMatches = new Array<Match | null>(flightCount).fill(null);
  for (const { entries, rank } of matchGroups) {
    for (const entry of entries) {
      const other = bestMatches[entry.flightIndex];
      if (!other || isBetterMatch(entry, rank, other)) {
        bestMatches[entry.flightIndex] = { entry, rank };
      }
    }
  }
  return bestMatches.filter((match) => match !== null);
}

/** A bucket sort. Each rank has two buckets: relevant flights, then past flights. */
function orderResults(matches: Match[], nowMs: number): FlightSearchResult[] {
  const buckets = Object.values(MATCH_RANKS).flatMap((): FlightSearchResult[][] => [[], []]);
  for (const { entry, rank } of matches) {
    const bucketIndex = 2 * rank + (nowMs < entry.relevanceEndMs ? 0 : 1);
    buckets[bucketIndex]?.push(entry.result);
  }
  return buckets.reduce((results, bucket) => results.concat(bucket));
}

export function isSearchQuery(query: string): boolean {
  return query.replace(/\s/g, "").length >= MIN_QUERY_LENGTH;
}

/**
 * Returns one result for each matching flight: exact numbers, then number prefixes, then names.
 * Within each rank, relevant flights come first and the order is the scheduled one. When the whole
 * query matches nothing, its words are matched, and a flight takes the rank of its best word.
 */
export function searchFlights(
  index: FlightSearchIndex,
  query: string,
  now: Date,
): FlightSearchResult[] {
  const text = normalizeSearchText(query);
  if (!isSearchQuery(text)) return [];

  const textMatches = findMatches(index, text);
  const hasTextMatch = textMatches.some((group) => group.entries.length > 0);
  const matchGroups = hasTextMatch ? textMatches : findWordMatches(index, listQueryWords(query));
  return orderResults(selectBestMatches(matchGroups, index.flightCount), now.getTime());
}
