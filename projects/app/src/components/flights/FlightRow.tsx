import { type Flight, formatFlightTitle, getCarrierByNumber } from "@leylek/shared";
import { memo, type ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { listFlightFacts } from "../../lib/flightFacts";
import { joinLabelParts } from "../../lib/joinText";
import Touchable, { type TouchableProps } from "../ui/Touchable";
import FlightRowColumns from "./FlightRowColumns";
import FlightRowStack from "./FlightRowStack";

interface FlightRowProps extends Pick<
  TouchableProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  flight: Flight;
  /** The number that leads: a codeshare, or by default the operating number. */
  flightNumber?: string;
  /** Defaults to the city. */
  title?: string;
  /** Follows the flight number. Defaults to the airport code, except in large text. */
  detail?: string;
  /** A last line, such as "Operated by Turkish Airlines". */
  note?: string;
  /** A row in a Card is narrower than the screen. */
  isInCard?: boolean;
  onPress: (flightId: string, flightNumber: string) => void;
}

function FlightRow({
  flight,
  flightNumber,
  title,
  detail,
  note,
  isInCard = false,
  onPress,
  ...accessibilityProps
}: FlightRowProps): ReactElement {
  const localization = useLocalization();
  const now = useNow();
  const Content = useLayoutMode() === "stacked" ? FlightRowStack : FlightRowColumns;
  const carrier = getCarrierByNumber(flight, flightNumber);
  const flightTitle = formatFlightTitle(flight, carrier.flightNumber, localization.language);

  return (
    <Touchable
      accessibilityLabel={joinLabelParts(
        flightTitle,
        detail,
        note,
        ...listFlightFacts(flight, now, localization),
      )}
      onPress={() => onPress(flight.id, carrier.flightNumber)}
      {...accessibilityProps}
    >
      <Content
        flight={flight}
        carrier={carrier}
        title={title ?? localization.localize(flight.cityName)}
        detail={detail}
        note={note}
        isInCard={isInCard}
      />
    </Touchable>
  );
}

export default memo(FlightRow);
