import { type Flight, getDisplayStatus, getFlightAssignment } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import ChangeHighlight from "../ui/ChangeHighlight";
import GateBadge from "./GateBadge";

/** The gate or carousel in a row. A departed flight shows none, since nobody should go there. */
export default function FlightAssignmentBadge({ flight }: { flight: Flight }): ReactElement | null {
  const { t } = useLocalization();
  const { kind, value, previousValue } = getFlightAssignment(flight);
  const displayStatus = getDisplayStatus(flight, useNow());
  const isInactive = displayStatus === "gate_closed" || displayStatus === "no_recent_update";
  if (value === null || flight.status === "departed") return null;

  return (
    <View style={styles.row}>
      {kind === "carousel" && (
        <AppText variant="detail" color="textSecondary">
          {t("flight.carousel")}
        </AppText>
      )}
      {previousValue !== null && (
        <AppText variant="detail" color="textSecondary" isStruckOut>
          {previousValue}
        </AppText>
      )}
      <ChangeHighlight recordId={flight.id} value={value}>
        {kind === "gate" && !isInactive ? (
          <GateBadge gate={value} />
        ) : (
          <AppText variant="rowTitle" color={isInactive ? "textSecondary" : "textPrimary"}>
            {value}
          </AppText>
        )}
      </ChangeHighlight>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
