import type { ReactElement } from "react";
import { View } from "react-native";

import { FIXED_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";

const PIN_SIZE = 30;

/** Hidden from screen readers, for which the list of points carries the numbers. */
export default function MapPin({ numbers }: { numbers: number[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.pin}>
      <AppText variant="control" color="textOnBrand" isTabular>
        {numbers.join(" · ")}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    minWidth: PIN_SIZE,
    minHeight: PIN_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: FIXED_COLORS.brandGradient[0],
  },
}));
