import { formatAirportDate, type SavedFlight } from "@leylek/shared";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { getRelativeDayName } from "../../lib/dayLabels";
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
  const day =
    getRelativeDayName(flight.scheduledTime, useNow(), t) ??
    formatAirportDate(flight.scheduledTime, language, "dayMonth");
  // Large text would truncate the day beside the flight number.
  const dayProps = useLayoutMode() === "stacked" ? { note: day } : { detail: day };

  return (
    <FlightRow
      flight={flight}
      flightNumber={savedNumber}
      title={t(`saved.${flight.direction}`, { city: localize(flight.cityName) })}
      {...dayProps}
      accessibilityActions={onDelete && [{ name: "delete", label: t("saved.delete") }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === "delete") onDelete?.();
      }}
      onPress={onPress}
    />
  );
}
