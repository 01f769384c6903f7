import { type FeedRow, parseFeedRow } from "@leylek/server/feed/feed-row";
import { getRowDirection, getRowScope, type WireRow } from "@leylek/simulators/feed";

/**
 * Parses a simulator's row by the server's rules.
 * @throws Error for a row that the server would skip.
 */
export function parseWireRow(wireRow: WireRow): FeedRow {
  const board = { direction: getRowDirection(wireRow), scope: getRowScope(wireRow) };
  const row = parseFeedRow(wireRow, board);
  if ("reason" in row) throw new Error(`Invalid row ${row.flightNumber}: ${row.reason}`);
  return row;
}
