import { getDisplayStatus } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { joinDetails } from "../../lib/joinText";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import AirlineLogo from "./AirlineLogo";
import FlightAssignmentBadge from "./FlightAssignmentBadge";
import type { FlightRowContentProps } from "./flightRowContent";
import FlightStatusChip from "./FlightStatusChip";
import FlightTime from "./FlightTime";
import ReplacedTime from "./ReplacedTime";

export const FLIGHT_ROW_HEIGHT = 72;

/** The default layout of FlightRow. On a narrow screen the status moves to a second line. */
export default function FlightRowColumns({
  flight,
  carrier,
  title,
  detail,
  note,
}: FlightRowContentProps): ReactElement {
  // The widest chip leaves no room for `detail` beside the flight number.
  const hasWideChip = getDisplayStatus(flight, useNow()) === "no_recent_update";
  const hasTwoLines = useLayoutMode() === "narrow" || (hasWideChip && detail !== undefined);
  const status = (
    <View style={hasTwoLines ? styles.statusLine : styles.trailingStatus}>
      <FlightStatusChip flight={flight} />
      <FlightAssignmentBadge flight={flight} />
    </View>
  );

  return (
    <View style={[styles.row, hasTwoLines && styles.twoLineRow]}>
      <View style={styles.line}>
        <View>
          <FlightTime flight={flight} />
          <ReplacedTime flight={flight} />
        </View>
        <AirlineLogo carrier={carrier} />
        <View style={styles.column}>
          <View style={[styles.summary, note !== undefined && styles.summaryAboveNote]}>
            <View style={styles.column}>
              <AppText variant="rowTitle" numberOfLines={1}>
                {title}
              </AppText>
              <AppText variant="detail" color="textSecondary" numberOfLines={2}>
                {joinDetails(carrier.flightNumber, detail ?? flight.airportCode)}
              </AppText>
            </View>
            {!hasTwoLines && status}
          </View>
          {note !== undefined && (
            <AppText variant="detail" color="textSecondary" numberOfLines={3}>
              {note}
            </AppText>
          )}
        </View>
      </View>
      {hasTwoLines && status}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: FLIGHT_ROW_HEIGHT,
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  // Keeps the status line clear of NowMarker, which overlaps the edge of the row.
  twoLineRow: { gap: SPACING.sm, paddingVertical: SPACING.md },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  column: { flex: 1 },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  summaryAboveNote: { alignItems: "flex-end" },
  trailingStatus: { alignItems: "flex-end", gap: SPACING.xs },
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
});
