import { type FlightPhaseKind, getFlightAssignment } from "@leylek/shared";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails, joinLabelParts } from "../../lib/joinText";
import GateBadge from "../flights/GateBadge";
import AppText from "../ui/AppText";
import ChangeHighlight from "../ui/ChangeHighlight";
import Fact from "./Fact";
import type { PhaseProps } from "./phaseAppearance";

/** In these phases nobody should go to the gate or carousel, and none will be announced. */
const INACTIVE_PHASE_KINDS = new Set<FlightPhaseKind>([
  "gate_closed",
  "departed",
  "cancelled",
  "diverted",
  "no_recent_update",
]);

interface AssignmentFactProps extends PhaseProps {
  /** Adds a replaced gate or carousel to the caption. */
  hasPreviousValue?: boolean;
  /** Replaces "Gate" or "Carousel". */
  caption?: string;
}

/** The gate of a departure or the carousel of an arrival. */
export default function AssignmentFact({
  flight,
  phase,
  hasPreviousValue = false,
  caption,
}: AssignmentFactProps): ReactElement | null {
  const { t } = useLocalization();
  const { kind, value, previousValue } = getFlightAssignment(flight);
  const name = caption ?? t(`flight.${kind}`);

  if (INACTIVE_PHASE_KINDS.has(phase.kind)) {
    if (value === null) return null;
    return (
      <Fact caption={name} layout="trailing">
        <AppText variant="title" color="textSecondary">
          {value}
        </AppText>
      </Fact>
    );
  }

  const previousNote =
    hasPreviousValue &&
    previousValue !== null &&
    t("phase.previousValue", { value: previousValue });
  // In layout order, a screen reader would read the replaced value before the current one.
  const label = value === null ? undefined : joinLabelParts(`${name} ${value}`, previousNote);
  return (
    <Fact caption={joinDetails(name, previousNote)} accessibilityLabel={label} layout="trailing">
      {value === null ? null : (
        <ChangeHighlight recordId={flight.id} value={value}>
          {kind === "gate" ? (
            <GateBadge gate={value} size="large" />
          ) : (
            <AppText variant="display">{value}</AppText>
          )}
        </ChangeHighlight>
      )}
    </Fact>
  );
}
