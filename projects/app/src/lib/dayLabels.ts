import { getAirportDate } from "@leylek/shared";
import type { TFunction } from "i18next";

/** Returns "Yesterday", "Today" or "Tomorrow", or null for any other date. */
export function getRelativeDayName(time: string, now: Date, t: TFunction): string | null {
  switch (getAirportDate(time)) {
    case getAirportDate(now, -1):
      return t("common.yesterday");
    case getAirportDate(now):
      return t("common.today");
    case getAirportDate(now, 1):
      return t("common.tomorrow");
    default:
      return null;
  }
}
