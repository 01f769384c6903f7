import { type CodeshareRef, type Flight, getOperatingCarrier } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAirlineNames } from "../../hooks/useAirlines";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { SPACING } from "../../theme/layout";
import AirlineLogo from "../flights/AirlineLogo";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";
import Card from "../ui/Card";

interface CodeshareCardProps {
  flight: Flight;
  /** The number in the screen's header, which the card does not repeat. */
  leadingNumber: string;
}

export default function CodeshareCard({
  flight,
  leadingNumber,
}: CodeshareCardProps): ReactElement | null {
  const { t } = useLocalization();
  const getAirlineName = useAirlineNames();
  const isStacked = useLayoutMode() === "stacked";
  if (flight.codeshares.length === 0) return null;

  function renderGroup(caption: string, carriers: CodeshareRef[]): ReactElement | null {
    const otherCarriers = carriers.filter((carrier) => carrier.flightNumber !== leadingNumber);
    if (otherCarriers.length === 0) return null;
    const isFullWidth = isStacked || otherCarriers.length === 1;
    return (
      <View style={styles.group}>
        <Caption>{caption}</Caption>
        <View style={styles.grid}>
          {otherCarriers.map((carrier) => (
            <View
              key={carrier.flightNumber}
              accessible
              style={[styles.carrier, isFullWidth && styles.fullWidth]}
            >
              <AirlineLogo carrier={carrier} />
              <View style={styles.names}>
                <AppText variant="bodyStrong">{carrier.flightNumber}</AppText>
                <AppText variant="detail" color="textSecondary" numberOfLines={1}>
                  {getAirlineName(carrier)}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <Card>
      {renderGroup(t("flight.operatingFlight"), [getOperatingCarrier(flight)])}
      {renderGroup(t("flight.codeshares"), flight.codeshares)}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  carrier: { width: "50%", flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fullWidth: { width: "100%" },
  names: { flex: 1, paddingRight: SPACING.sm },
});
