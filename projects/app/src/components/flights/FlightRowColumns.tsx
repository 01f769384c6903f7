import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { joinDetails } from "../../lib/joinText";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import AirlineLogo from "./AirlineLogo";
import FlightAssignmentBadge from "./FlightAssignmentBadge";
import type { FlightRowContentProps } from "./flightRowContent";
import FlightStatusChip from "./FlightStatusChip";
import FlightTime from "./FlightTime";
import ReplacedTime from "./ReplacedTime";
import { useHasTwoLines } from "./useHasTwoLines";

export const FLIGHT_ROW_HEIGHT = 72;

/** The default layout of FlightRow. Without room beside the title, the status takes a second line. */
export default function FlightRowColumns(props: FlightRowContentProps): ReactElement {
  const { flight, carrier, title, detail, note } = props;
  const hasTwoLines = useHasTwoLines(props);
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
