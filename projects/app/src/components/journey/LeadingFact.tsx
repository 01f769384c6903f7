import { formatAirportDate, getEffectiveTime } from "@leylek/shared";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { getLeadingFactKind } from "../../lib/flightFacts";
import AppText from "../ui/AppText";
import AssignmentFact from "./AssignmentFact";
import CheckInFact from "./CheckInFact";
import Fact from "./Fact";
import OnwardGateFact from "./OnwardGateFact";
import type { PhaseProps } from "./phaseAppearance";

/** The one fact beside the time on Home: a later date, the counters, the gate or the carousel. */
export default function LeadingFact({ flight, phase }: PhaseProps): ReactElement {
  const { language } = useLocalization();
  const time = getEffectiveTime(flight);
  const kind = getLeadingFactKind(flight, phase, useNow());

  if (kind === "counters") return <CheckInFact flight={flight} phase={phase} layout="trailing" />;
  if (kind === "assignment") {
    if (phase.onwardLeg) return <OnwardGateFact leg={phase.onwardLeg} />;
    return <AssignmentFact flight={flight} phase={phase} hasPreviousValue />;
  }
  return (
    <Fact caption={formatAirportDate(time, language, "weekday")} layout="trailing">
      <AppText variant="title">{formatAirportDate(time, language, "dayMonth")}</AppText>
    </Fact>
  );
}
