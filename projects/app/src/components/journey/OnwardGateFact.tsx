import { type ConnectionLeg, getFlightPhase } from "@leylek/shared";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import AssignmentFact from "./AssignmentFact";

/** The gate of the departure that an arrival connects to. */
export default function OnwardGateFact({ leg }: { leg: ConnectionLeg }): ReactElement {
  const { t } = useLocalization();
  const phase = getFlightPhase(leg.flight, useNow(), leg.feedCheckedAt);
  return <AssignmentFact flight={leg.flight} phase={phase} caption={t("phase.onwardGate")} />;
}
