import { formatAirportDate, getTimeDisplay, type SavedFlight } from "@leylek/shared";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { useBookedConnection } from "../../hooks/useConnections";
import { useLocalization } from "../../i18n/useLocalization";
import { getFlightDayName } from "../../lib/phaseText";
import { omitTransferCarousel } from "../../lib/transferCarousel";
import FlightRow from "../flights/FlightRow";

interface SavedFlightRowProps {
  savedFlight: SavedFlight;
  onPress: (flightId: string, flightNumber: string) => void;
  /** Offered to screen readers as an action. */
  onDelete?: () => void;
}

/** Names the direction and the day, since saved flights mix both. */
export default function SavedFlightRow({
  savedFlight: { flight, savedNumber },
  onPress,
  onDelete,
}: SavedFlightRowProps): ReactElement {
  const { t, language, localize } = useLocalization();
  const connection = useBookedConnection(flight.id);
  const day =
    getFlightDayName(flight, useNow(), t) ??
    formatAirportDate(getTimeDisplay(flight).time, language, "dayMonth");

  return (
    <FlightRow
      flight={omitTransferCarousel(flight, connection)}
      flightNumber={savedNumber}
      title={t(`saved.${flight.direction}`, { city: localize(flight.cityName) })}
      detail={day}
      isInCard
      accessibilityActions={onDelete && [{ name: "delete", label: t("saved.delete") }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === "delete") onDelete?.();
      }}
      onPress={onPress}
    />
  );
}
