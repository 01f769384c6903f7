import { directionSchema, getAirportDate } from "@leylek/shared";
import * as z from "zod";

import { getRowDirection, type WireRow } from "./feed-row";

/** Returns at least the rows whose estimate falls on `date` (`YYYY-MM-DD`). */
export type RowSource = (date: string) => WireRow[];

export const flightSelectorSchema = z.object({
  /** The scheduled date before any change. By default today, or else the first that has the flight. */
  date: z.iso.date().optional(),
  direction: directionSchema.optional(),
});
type FlightSelector = z.infer<typeof flightSelectorSchema>;

export class FlightNotFoundError extends Error {}

export interface RowStore {
  listRows: RowSource;
  /** Serves `rows` from now on, without validation, and discards the changes of `updateFlight`. */
  setRows: (rows: WireRow[]) => void;
  /**
   * Fixes the given fields of one row, on top of earlier changes, and returns the row.
   * @throws FlightNotFoundError when no row has the operating number `flightNumber`.
   */
  updateFlight: (
    flightNumber: string,
    changes: Partial<WireRow>,
    selector?: FlightSelector,
  ) => WireRow;
  /** Discards the changes of `updateFlight`. */
  resetFlights: () => void;
}

function getRowKey(row: WireRow): string {
  return `${row.flightNature} ${row.flightNumber} ${row.scheduledDatetime}`;
}

export function createRowStore(initialSource: RowSource, getNow: () => Date): RowStore {
  const changesByRowKey = new Map<string, Partial<WireRow>>();
  let listSourceRows = initialSource;

  function applyChanges(row: WireRow): WireRow {
    const changes = changesByRowKey.get(getRowKey(row));
    return changes ? { ...row, ...changes } : row;
  }

  function findSourceRow(flightNumber: string, selector: FlightSelector): WireRow {
    const date = selector.date ?? getAirportDate(getNow());
    const rows = listSourceRows(date)
      .filter((row) => row.flightNumber === flightNumber)
      .filter((row) => !selector.direction || getRowDirection(row) === selector.direction);
    const fallbackRow = selector.date ? undefined : rows[0];
    const row = rows.find((row) => row.scheduledDatetime.startsWith(date)) ?? fallbackRow;
    if (!row)
      throw new FlightNotFoundError(`No row with flightNumber "${flightNumber}" on ${date}`);
    return row;
  }

  return {
    listRows(date) {
      const rows = listSourceRows(date);
      return changesByRowKey.size === 0 ? rows : rows.map(applyChanges);
    },
    setRows(rows) {
      listSourceRows = () => rows;
      changesByRowKey.clear();
    },
    updateFlight(flightNumber, changes, selector = {}) {
      const row = findSourceRow(flightNumber, selector);
      const rowKey = getRowKey(row);
      changesByRowKey.set(rowKey, { ...changesByRowKey.get(rowKey), ...changes });
      return applyChanges(row);
    },
    resetFlights: () => changesByRowKey.clear(),
  };
}
