import {
  type Flight,
  formatAirportTime,
  formatDuration,
  getTimeDisplay,
  isFlightFinished,
  STATUS_LABELS,
} from "@leylek/shared";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import AppText from "../ui/AppText";
import ChangeHighlight from "../ui/ChangeHighlight";
import Fact from "./Fact";

interface TimeFactProps {
  flight: Flight;
  /** Makes the caption a countdown. */
  countdownMinutes?: number | null;
}

export default function TimeFact({ flight, countdownMinutes = null }: TimeFactProps): ReactElement {
  const { t, language } = useLocalization();
  const { time, isLate, isCancelledOrDiverted } = getTimeDisplay(flight);
  const punctualColor = isCancelledOrDiverted ? "textSecondary" : "textPrimary";
  const struckOutLabel = joinLabelParts(
    STATUS_LABELS[flight.status][language],
    t("flight.scheduledAt", { time: formatAirportTime(flight.scheduledTime) }),
  );

  function formatCaption(): string {
    if (countdownMinutes !== null) {
      const duration = formatDuration(countdownMinutes, language);
      return t(`phase.${flight.direction}Countdown`, { duration });
    }
    if (isFlightFinished(flight)) return t(`flight.${flight.direction}`);
    return t(flight.direction === "departure" ? "flight.departs" : "flight.arrives");
  }

  return (
    <Fact
      caption={formatCaption()}
      accessibilityLabel={isCancelledOrDiverted ? struckOutLabel : undefined}
    >
      <ChangeHighlight recordId={flight.id} value={time}>
        <AppText
          variant="display"
          color={isLate ? "warning" : punctualColor}
          isTabular
          isStruckOut={isCancelledOrDiverted}
        >
          {formatAirportTime(time)}
        </AppText>
      </ChangeHighlight>
    </Fact>
  );
}
