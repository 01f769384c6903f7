import { type Direction, directionSchema, type Scope, scopeSchema } from "@leylek/shared";

/** One of the feed's four lists. */
export interface Board {
  direction: Direction;
  scope: Scope;
}

export const BOARDS: Board[] = directionSchema.options.flatMap((direction) =>
  scopeSchema.options.map((scope) => ({ direction, scope })),
);

export function isOnBoard(flight: Board, board: Board): boolean {
  return flight.direction === board.direction && flight.scope === board.scope;
}
