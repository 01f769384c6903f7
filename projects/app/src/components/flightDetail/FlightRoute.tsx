import type { Flight } from "@leylek/shared";
import Plane from "lucide-react-native/icons/plane";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

const HOME_AIRPORT_CODE = "IST";

export default function FlightRoute({ flight }: { flight: Flight }): ReactElement {
  const styles = useStyles();
  const { t, localize } = useLocalization();
  const home = { code: HOME_AIRPORT_CODE, city: t("common.istanbul") };
  const remote = { code: flight.airportCode, city: localize(flight.cityName) };
  const [origin, destination] = flight.direction === "departure" ? [home, remote] : [remote, home];

  return (
    <View accessible accessibilityLabel={`${origin.city} – ${destination.city}`}>
      <View style={styles.row}>
        <View style={[styles.row, styles.half]}>
          <AppText variant="title">{origin.code}</AppText>
          <View style={styles.line} />
        </View>
        <View style={styles.plane}>
          <Icon icon={Plane} color="accent" />
        </View>
        <View style={[styles.row, styles.half]}>
          <View style={styles.line} />
          <AppText variant="title">{destination.code}</AppText>
        </View>
      </View>
      <View style={styles.row}>
        {[origin, destination].map((airport, index) => (
          <AppText
            key={index}
            variant="detail"
            color="textSecondary"
            numberOfLines={1}
            style={airport === home ? styles.homeCity : styles.remoteCity}
          >
            {airport.city}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
  half: { flex: 1 },
  line: { flex: 1, height: 2, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  // The glyph points north-east.
  plane: { transform: [{ rotate: "45deg" }] },
  homeCity: { flexShrink: 0 },
  remoteCity: { flexShrink: 1 },
}));
