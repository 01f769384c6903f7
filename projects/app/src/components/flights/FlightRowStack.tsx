import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { joinDetails } from "../../lib/joinText";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import FlightAssignmentBadge from "./FlightAssignmentBadge";
import type { FlightRowContentProps } from "./flightRowContent";
import FlightStatusChip from "./FlightStatusChip";
import FlightTime from "./FlightTime";
import ReplacedTime from "./ReplacedTime";

/** The layout of FlightRow in large text. Time and gate lead, so a partly visible row shows both. */
export default function FlightRowStack({
  flight,
  carrier,
  title,
  detail,
  note,
}: FlightRowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <FlightTime flight={flight} />
        <View style={styles.assignment}>
          <FlightAssignmentBadge flight={flight} />
        </View>
      </View>
      <View style={[styles.line, styles.names]}>
        <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {joinDetails(carrier.flightNumber, detail)}
        </AppText>
      </View>
      <View style={styles.line}>
        <FlightStatusChip flight={flight} />
        <ReplacedTime flight={flight} />
      </View>
      {note !== undefined && (
        <AppText variant="detail" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the status clear of NowMarker, which overlaps the edge of the row.
  row: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  assignment: { marginLeft: "auto" },
  names: { alignItems: "baseline" },
  title: { maxWidth: "100%" },
  note: { marginTop: SPACING.xs },
});
