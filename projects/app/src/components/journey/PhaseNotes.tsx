import { formatAirportDate } from "@leylek/shared";
import Luggage from "lucide-react-native/icons/luggage";
import Moon from "lucide-react-native/icons/moon";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import { formatCheckInAdvice } from "../../lib/journeyText";
import AdviceNote from "./AdviceNote";
import type { PhaseProps } from "./phaseAppearance";

/** The night of a departure, and its check-in deadline when an early gate leads the card. */
export default function PhaseNotes({ flight, phase }: PhaseProps): ReactElement {
  const localization = useLocalization();
  const { t, language } = localization;
  const { departureNight } = phase;
  const checkInAdvice =
    flight.gate === null ? null : formatCheckInAdvice(flight, phase, localization);
  return (
    <>
      {departureNight && (
        <AdviceNote icon={Moon} tone="info">
          {t("phase.departureNight", {
            evening: formatAirportDate(departureNight.eveningDate, language, "weekday"),
            morning: formatAirportDate(departureNight.morningDate, language, "weekday"),
          })}
        </AdviceNote>
      )}
      {checkInAdvice !== null && <AdviceNote icon={Luggage}>{checkInAdvice}</AdviceNote>}
    </>
  );
}
