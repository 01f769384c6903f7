import { ALL_DAY_HOURS, type DailyHours, type PlaceContent } from "@leylek/shared";
import { minutesInDay } from "date-fns/constants";

import { BOOLEAN_CELL } from "./cell-types";
import { type DayHours, getDayHours, RANGE_CELL, TIME_CELL, toDayHours } from "./hours-cells";
import type { RowReader } from "./row-reader";
import { EVERY_DAY_COLUMNS, type HoursColumns, WEEKDAY_COLUMNS } from "./sheet-columns";

type WeeklyHours = Pick<PlaceContent, "hours" | "open24">;

/** Returns undefined when the row has neither cell, or an invalid one. */
function readTimePair(reader: RowReader, columns: HoursColumns): DayHours | undefined {
  const opens = reader.readCell(columns.opens, TIME_CELL, undefined);
  const closes = reader.readCell(columns.closes, TIME_CELL, undefined);
  if (typeof opens === "number" && typeof closes === "number") {
    // The Excel time 24:00 is read as 00:00.
    return toDayHours(opens, closes === 0 ? minutesInDay : closes);
  }
  if (typeof opens !== "number" && typeof closes !== "number") return selectHours([opens, closes]);

  const incompleteColumn = typeof opens === "number" ? columns.closes : columns.opens;
  reader.rejectCell(incompleteColumn, "Enter both the opening and the closing time.");
  return undefined;
}

/** Returns the first filled value. Failing that, an empty cell makes the hours unknown. */
function selectHours(values: (DayHours | undefined)[]): DayHours | undefined {
  const givenValues = values.filter((value) => value !== undefined);
  return givenValues.find((value) => value !== "unknown") ?? givenValues[0];
}

function readDayHours(reader: RowReader, columns: HoursColumns): DayHours | undefined {
  const range = reader.readCell(columns.range, RANGE_CELL, undefined);
  return selectHours([range, readTimePair(reader, columns)]);
}

function toDailyHours(dayHours: DayHours): DailyHours | null {
  if (typeof dayHours === "object") return dayHours;
  return dayHours === "all_day" ? ALL_DAY_HOURS : null;
}

/** Each day takes its own columns, else those for every day, else "Open 24 hours", else `stored`. */
export function readWeeklyHours(reader: RowReader, stored: WeeklyHours): WeeklyHours {
  const previousErrorCount = reader.errors.size;
  const open24 = reader.readCell("Open 24 hours", BOOLEAN_CELL, undefined);
  const everyDayHours = readDayHours(reader, EVERY_DAY_COLUMNS);
  const days = WEEKDAY_COLUMNS.map(
    (columns, weekdayIndex) =>
      selectHours([readDayHours(reader, columns), everyDayHours, open24 ? "all_day" : undefined]) ??
      getDayHours({ hours: stored.hours, open24: open24 ?? stored.open24 }, weekdayIndex),
  );

  if (days.every((day) => day === "all_day")) return { hours: null, open24: true };
  if (days.every((day) => day === "unknown")) return { hours: null, open24: false };

  // An empty day could mean closed or unknown. A day with an invalid cell is reported already.
  const unknownDay = WEEKDAY_COLUMNS[days.indexOf("unknown")];
  if (unknownDay && reader.errors.size === previousErrorCount) {
    reader.rejectCell(
      unknownDay.range,
      "Other days have hours. Enter this day’s hours, or Closed.",
    );
  }
  return { hours: days.map(toDailyHours), open24: false };
}
