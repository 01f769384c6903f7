import { type Flight, formatAirportDate, formatAirportTime, getTimeDisplay } from "@leylek/shared";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import AppText from "../ui/AppText";

/** The effective time, and its date when that is not the scheduled date. */
export default function FlightTime({ flight }: { flight: Flight }): ReactElement {
  const { language } = useLocalization();
  const { time, isLate, isCancelledOrDiverted, isOnAnotherDate } = getTimeDisplay(flight);
  const settledColor = isCancelledOrDiverted ? "textSecondary" : "textPrimary";
  return (
    <>
      <AppText
        variant="rowTitle"
        color={isLate ? "warning" : settledColor}
        isTabular
        isStruckOut={isCancelledOrDiverted}
      >
        {formatAirportTime(time)}
      </AppText>
      {isOnAnotherDate && (
        <AppText variant="chip" color={isLate ? "warning" : "textSecondary"}>
          {formatAirportDate(time, language, "dayMonth")}
        </AppText>
      )}
    </>
  );
}
