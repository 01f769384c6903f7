import { type Flight, formatAirportDate, formatAirportTime, getTimeDisplay } from "@leylek/shared";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import AppText from "../ui/AppText";

/** The effective time, over the struck-out scheduled time when the two differ. */
export default function FlightTime({ flight }: { flight: Flight }): ReactElement {
  const { language } = useLocalization();
  const { time, isLate, isCancelledOrDiverted, isRetimed, isOnAnotherDate } =
    getTimeDisplay(flight);
  const settledColor = isCancelledOrDiverted ? "textSecondary" : "textPrimary";
  return (
    <View>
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
      {isRetimed && (
        <AppText variant="detail" color="textSecondary" isTabular isStruckOut>
          {formatAirportTime(flight.scheduledTime)}
        </AppText>
      )}
    </View>
  );
}
