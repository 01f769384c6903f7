import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { formatCounters } from "../../lib/journeyText";
import AppText from "../ui/AppText";
import Fact, { type FactLayout } from "./Fact";
import type { PhaseProps } from "./phaseAppearance";

/** The length of a range such as "F–H". A longer list is set smaller. */
const MAX_LARGE_COUNTERS_LENGTH = 3;

export default function CheckInFact({
  flight,
  phase,
  layout,
}: PhaseProps & { layout?: FactLayout }): ReactElement | null {
  const { t } = useLocalization();
  const counters = flight.checkInCounters && formatCounters(flight.checkInCounters);
  const isClosed = phase.checkInDeadline === null;
  if (flight.direction === "arrival" || phase.kind === "cancelled" || phase.isOnwardLeg)
    return null;
  if (counters === null && isClosed) return null;

  return (
    <Fact caption={t("flight.checkIn")} layout={layout}>
      {counters === null ? null : (
        <AppText
          variant={counters.length > MAX_LARGE_COUNTERS_LENGTH ? "heading" : "title"}
          color={isClosed ? "textSecondary" : "textPrimary"}
          style={[styles.counters, layout === "trailing" && styles.trailingCounters]}
        >
          {counters}
        </AppText>
      )}
    </Fact>
  );
}

const styles = StyleSheet.create({
  // With less letterSpacing, the dash in "F–H" joins both crossbars and reads as a strikethrough.
  counters: { letterSpacing: 1.5 },
  // In large text, counters that start right after the time read as a part of it.
  trailingCounters: { marginLeft: "auto" },
});
