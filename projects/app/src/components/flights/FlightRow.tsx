import { type Flight, formatFlightTitle, getCarrierByNumber } from "@leylek/shared";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { listFlightFacts } from "../../lib/flightFacts";
import { joinDetails, joinLabelParts } from "../../lib/joinText";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Touchable, { type TouchableProps } from "../ui/Touchable";
import AirlineLogo from "./AirlineLogo";
import FlightAssignmentBadge from "./FlightAssignmentBadge";
import FlightStatusChip from "./FlightStatusChip";
import FlightTime from "./FlightTime";

export const FLIGHT_ROW_HEIGHT = 72;
/** In large text, the names wrap below the time when less width than this is left beside it. */
const MIN_STACKED_NAMES_WIDTH = 170;

interface FlightRowProps extends Pick<
  TouchableProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  flight: Flight;
  /** The number that leads: a codeshare, or by default the operating number. */
  flightNumber?: string;
  /** Defaults to the city. */
  title?: string;
  /** Follows the flight number. Defaults to the airport code. */
  detail?: string;
  /** A last line, such as "Operated by Turkish Airlines". */
  note?: string;
  onPress: (flightId: string, flightNumber: string) => void;
}

function FlightRow({
  flight,
  flightNumber,
  title,
  detail,
  note,
  onPress,
  ...accessibilityProps
}: FlightRowProps): ReactElement {
  const localization = useLocalization();
  const now = useNow();
  const layoutMode = useLayoutMode();
  const isStacked = layoutMode === "stacked";
  const carrier = getCarrierByNumber(flight, flightNumber);
  const flightTitle = formatFlightTitle(flight, carrier.flightNumber, localization.language);

  const status = (
    <View style={layoutMode === "regular" ? styles.trailingStatus : styles.statusLine}>
      <FlightStatusChip flight={flight} />
      <FlightAssignmentBadge flight={flight} />
    </View>
  );

  return (
    <Touchable
      accessibilityLabel={joinLabelParts(
        flightTitle,
        detail,
        note,
        ...listFlightFacts(flight, now, localization),
      )}
      style={[styles.row, layoutMode !== "regular" && styles.twoLineRow]}
      onPress={() => onPress(flight.id, carrier.flightNumber)}
      {...accessibilityProps}
    >
      <View style={[styles.line, isStacked && styles.stackedLine]}>
        <FlightTime flight={flight} />
        {!isStacked && <AirlineLogo carrier={carrier} />}
        <View style={isStacked ? styles.stackedNames : styles.column}>
          <View style={styles.summary}>
            <View style={styles.column}>
              <AppText variant="rowTitle" numberOfLines={1}>
                {title ?? localization.localize(flight.cityName)}
              </AppText>
              <AppText variant="detail" color="textSecondary" numberOfLines={2}>
                {joinDetails(carrier.flightNumber, detail ?? flight.airportCode)}
              </AppText>
            </View>
            {layoutMode === "regular" && status}
          </View>
          {note !== undefined && (
            <AppText variant="detail" color="textSecondary" numberOfLines={3}>
              {note}
            </AppText>
          )}
        </View>
      </View>
      {layoutMode !== "regular" && status}
    </Touchable>
  );
}

export default memo(FlightRow);

const styles = StyleSheet.create({
  row: {
    minHeight: FLIGHT_ROW_HEIGHT,
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  // Keeps the status line clear of NowMarker, which overlaps the edge of the row.
  twoLineRow: { paddingVertical: SPACING.md },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  stackedLine: { flexWrap: "wrap", rowGap: 0 },
  stackedNames: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_STACKED_NAMES_WIDTH },
  column: { flex: 1 },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  trailingStatus: { alignItems: "flex-end", gap: SPACING.xs },
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
