import { buildFeedRow, toFeedTime } from "@leylek/simulators/feed";
import { addMinutes } from "date-fns/addMinutes";

/** Departures TK1000, TK1001 and so on, one minute apart from the local time `firstTime`. */
export function buildFeedRows(rowCount, firstTime) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildFeedRow({
      flightNumber: `TK${1000 + index}`,
      scheduledDatetime: toFeedTime(addMinutes(`${firstTime}+03:00`, index)),
    }),
  );
}
