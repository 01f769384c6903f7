import { formatAirportDate } from "@leylek/shared";
import Luggage from "lucide-react-native/icons/luggage";
import Moon from "lucide-react-native/icons/moon";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import { formatCheckInAdvice } from "../../lib/journeyText";
import AdviceNote from "./AdviceNote";
import type { PhaseProps } from "./phaseAppearance";

/** What the headline leaves out for a departure: its night, its check-in deadline or the transfer. */
export default function PhaseNotes({ flight, phase }: PhaseProps): ReactElement {
  const localization = useLocalization();
  const { t, language } = localization;
  const { departureNight } = phase;
  const isCheckInLeading = phase.kind === "upcoming" || phase.kind === "check_in";
  const checkInAdvice = isCheckInLeading ? null : formatCheckInAdvice(flight, phase, localization);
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
      {phase.isOnwardLeg && phase.gateDeadline !== null && (
        <AdviceNote icon={Signpost}>{t("phase.onwardAdvice")}</AdviceNote>
      )}
    </>
  );
}
