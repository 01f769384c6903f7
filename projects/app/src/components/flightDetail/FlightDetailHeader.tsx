import {
  type CodeshareRef,
  type Flight,
  formatAirportDate,
  formatFlightTitle,
} from "@leylek/shared";
import type { ReactElement } from "react";

import { useAirlineNames } from "../../hooks/useAirlines";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails } from "../../lib/joinText";
import AirlineLogo from "../flights/AirlineLogo";
import DetailHeader from "../ui/DetailHeader";

const LOGO_SIZE = 40;

interface FlightDetailHeaderProps {
  flight: Flight;
  carrier: CodeshareRef;
  /** "Updating…" then replaces the airline, so that the layout does not move. */
  isUpdating: boolean;
}

export default function FlightDetailHeader({
  flight,
  carrier,
  isUpdating,
}: FlightDetailHeaderProps): ReactElement {
  const { t, language } = useLocalization();
  const getAirlineName = useAirlineNames();
  const layoutMode = useLayoutMode();
  // Large text would truncate the city after its first letters.
  const title =
    layoutMode === "stacked"
      ? `${carrier.flightNumber} ${flight.airportCode}`
      : formatFlightTitle(flight, carrier.flightNumber, language);
  return (
    <DetailHeader
      title={title}
      subtitle={joinDetails(
        formatAirportDate(flight.scheduledTime, language),
        isUpdating ? t("flight.updating") : getAirlineName(carrier),
      )}
    >
      {layoutMode === "regular" && <AirlineLogo carrier={carrier} size={LOGO_SIZE} />}
    </DetailHeader>
  );
}
