import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import type { ReactElement } from "react";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import { FONTS } from "../../theme/typography";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

interface EarlierFlightsToggleProps {
  lateFlightCount: number;
  isShowingLateOnly: boolean;
  onToggle: () => void;
}

/** Brings the late flights that are scheduled before now, and so scrolled out of view, to the top. */
export default function EarlierFlightsToggle({
  lateFlightCount,
  isShowingLateOnly,
  onToggle,
}: EarlierFlightsToggleProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const isStacked = useLayoutMode() === "stacked";
  const label = isShowingLateOnly
    ? t("flightList.showAllEarlier")
    : t("flightList.showEarlierDelayed", { flightCount: lateFlightCount });
  const color = isShowingLateOnly ? "textSecondary" : "warning";
  return (
    <Touchable accessibilityLabel={label} style={styles.bar} onPress={onToggle}>
      {!isStacked && (
        <Icon icon={isShowingLateOnly ? ChevronsUp : ClockAlert} size="sm" color={color} />
      )}
      <AppText
        variant="control"
        color={color}
        style={[styles.label, isStacked && styles.stackedLabel]}
      >
        {label}
      </AppText>
      <Icon icon={ChevronRight} size="sm" color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  label: { flex: 1 },
  // The medium weight is narrower, which keeps the label on one line.
  stackedLabel: { fontFamily: FONTS.medium },
}));
