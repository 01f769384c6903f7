import { formatAirportDate, getEffectiveTime } from "@leylek/shared";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import AppText from "../ui/AppText";
import AssignmentFact from "./AssignmentFact";
import CheckInFact from "./CheckInFact";
import Fact from "./Fact";
import type { PhaseProps } from "./phaseAppearance";

/** The one fact beside the time on Home: the date, the counters, the gate or the carousel. */
export default function LeadingFact({ flight, phase }: PhaseProps): ReactElement {
  const { language } = useLocalization();
  if (phase.kind === "check_in") return <CheckInFact flight={flight} phase={phase} isTrailing />;
  if (phase.kind !== "upcoming" || flight.carousel !== null) {
    return <AssignmentFact flight={flight} phase={phase} hasPreviousValue />;
  }
  const time = getEffectiveTime(flight);
  return (
    <Fact caption={formatAirportDate(time, language, "weekday")} isTrailing>
      <AppText variant="title">{formatAirportDate(time, language, "dayMonth")}</AppText>
    </Fact>
  );
}
