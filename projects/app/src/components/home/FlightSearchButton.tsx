import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/** Looks like the search field of Flights, to which it leads. */
export default function FlightSearchButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const isRegular = useLayoutMode() === "regular";
  const label = t(isRegular ? "flightList.searchPlaceholder" : "homeFlights.findFlight");
  return (
    <Touchable accessibilityLabel={label} style={styles.field} onPress={onPress}>
      <Icon icon={Search} color="textSecondary" />
      <AppText variant="field" color="textSecondary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlFill,
  },
  label: { flex: 1 },
}));
