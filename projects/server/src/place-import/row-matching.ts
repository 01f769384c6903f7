import { resolveGate } from "@leylek/shared";
import { compact, isEqual, uniq } from "es-toolkit";

import type { StoredPlace } from "../content/content-stores";
import { parseGate, ZONE_CELL } from "./cell-types";
import { getNameKey, mergeRow } from "./row-merge";
import { type Column, NAME_COLUMNS } from "./sheet-columns";
import type { SheetRow } from "./sheet-reader";

const ID_PATTERN = /^[a-z\d][\w-]{0,63}$/;
const ALTERNATIVES_FORMAT = new Intl.ListFormat("en-GB", { type: "disjunction" });

export type RowMatch =
  | { kind: "stored"; place: StoredPlace }
  | { kind: "new"; id: string | undefined }
  | { kind: "rejected"; column: Column; message: string };

/** What tells the place of one row from another. A field is undefined when the row lacks it. */
interface RowIdentity {
  row: SheetRow;
  id: string | undefined;
  nameKeys: string[];
  zone: string | undefined;
  gate: string | undefined;
}

function identifyRow(row: SheetRow): RowIdentity {
  const { cells } = row;
  return {
    row,
    id: cells.get("ID")?.toLowerCase(),
    nameKeys: compact(NAME_COLUMNS.map((column) => cells.get(column))).map(getNameKey),
    zone: ZONE_CELL.parseText(cells.get("Zone") ?? ""),
    gate: resolveGate(parseGate(cells.get("Nearest gate") ?? ""))?.name ?? undefined,
  };
}

function indexPlacesByName(places: StoredPlace[]): Map<string, { place: StoredPlace }[]> {
  const entries = places.flatMap((place) =>
    compact([place.name.en, place.name.tr]).map((name) => ({ place, nameKey: getNameKey(name) })),
  );
  return Map.groupBy(entries, ({ nameKey }) => nameKey);
}

function isUnchangedBy(row: SheetRow, place: StoredPlace): boolean {
  const { fields } = mergeRow(row, place);
  return fields !== undefined && isEqual(place, { ...place, ...fields });
}

/** A zone or a gate that either side lacks is no contradiction. */
function isLocationMatch({ zone, gate }: RowIdentity, place: StoredPlace): boolean {
  if (zone !== undefined && zone !== place.zone) return false;
  return gate === undefined || place.nearestGate === null || gate === place.nearestGate;
}

function getOnlyPlace(places: StoredPlace[]): StoredPlace | undefined {
  return places.length === 1 ? places[0] : undefined;
}

/** A chain has several outlets in one zone, so the most specific rule takes its matches first. */
const NAME_MATCH_RULES: ((
  identity: RowIdentity,
  candidates: StoredPlace[],
) => StoredPlace | undefined)[] = [
  ({ row }, candidates) => candidates.find((place) => isUnchangedBy(row, place)),
  ({ gate }, candidates) => getOnlyPlace(candidates.filter((place) => place.nearestGate === gate)),
  (_identity, candidates) => getOnlyPlace(candidates),
];

/** Rows with the same key describe the same place. */
function getDuplicateKey({ row, id, nameKeys, zone, gate }: RowIdentity): string {
  const location = (["Floor", "X", "Y"] as const).map((column) => row.cells.get(column));
  return id ?? JSON.stringify([nameKeys[0] ?? row.rowNumber, zone, gate, ...location]);
}

function rejectRow(column: Column, message: string): RowMatch {
  return { kind: "rejected", column, message };
}

/** An unmatched row adds a place, unless it may mean one of the unmatched `candidates`. */
function classifyUnmatchedRow(
  { id, zone, gate }: RowIdentity,
  candidates: StoredPlace[],
): RowMatch {
  if (id === undefined) {
    if (candidates.length === 0) return { kind: "new", id };
    const missingCells = compact([!zone && "the zone", !gate && "the nearest gate", "the ID"]);
    const message = `${candidates.length} places have this name. Add ${ALTERNATIVES_FORMAT.format(missingCells)} of the one you mean, or give a new place a new ID.`;
    return rejectRow("Name", message);
  }
  if (!ID_PATTERN.test(id)) {
    return rejectRow(
      "ID",
      "Use up to 64 letters (a–z), digits and hyphens, or leave the ID empty.",
    );
  }
  const candidate = candidates.find(
    ({ nearestGate }) => gate === undefined || nearestGate === gate,
  );
  if (!candidate) return { kind: "new", id };
  const message = `This place already has the ID ${candidate.id}. Use that ID, or leave the ID empty.`;
  return rejectRow("ID", message);
}

/** Matches a row by its ID, or else by name, zone and gate. No place is matched by two rows. */
export function matchRows(rows: SheetRow[], places: StoredPlace[]): Map<SheetRow, RowMatch> {
  const identities = rows.map(identifyRow);
  const placesByName = indexPlacesByName(places);
  const unmatchedPlaces = new Map(places.map((place) => [place.id, place]));
  const matchedPlaces = new Map<RowIdentity, StoredPlace>();
  const rowNumbersByKey = new Map<string, number>();

  function recordMatch(identity: RowIdentity, place: StoredPlace | undefined): void {
    if (!place) return;
    matchedPlaces.set(identity, place);
    unmatchedPlaces.delete(place.id);
    rowNumbersByKey.set(getDuplicateKey(identity), identity.row.rowNumber);
  }

  function listCandidates(identity: RowIdentity): StoredPlace[] {
    const entries = identity.nameKeys.flatMap((nameKey) => placesByName.get(nameKey) ?? []);
    return uniq(entries.map(({ place }) => place)).filter(
      (place) => unmatchedPlaces.has(place.id) && isLocationMatch(identity, place),
    );
  }

  function resolveRow(identity: RowIdentity): RowMatch {
    const place = matchedPlaces.get(identity);
    if (place) return { kind: "stored", place };
    const duplicateKey = getDuplicateKey(identity);
    const otherRowNumber = rowNumbersByKey.get(duplicateKey);
    if (otherRowNumber !== undefined) {
      const message = `Row ${otherRowNumber} is the same place. Remove one of the two rows.`;
      return rejectRow(identity.id === undefined ? "Name" : "ID", message);
    }
    rowNumbersByKey.set(duplicateKey, identity.row.rowNumber);
    return classifyUnmatchedRow(identity, listCandidates(identity));
  }

  for (const identity of identities) {
    if (identity.id !== undefined) recordMatch(identity, unmatchedPlaces.get(identity.id));
  }
  for (const selectPlace of NAME_MATCH_RULES) {
    for (const identity of identities) {
      if (identity.id !== undefined || matchedPlaces.has(identity)) continue;
      recordMatch(identity, selectPlace(identity, listCandidates(identity)));
    }
  }
  return new Map(identities.map((identity) => [identity.row, resolveRow(identity)]));
}
