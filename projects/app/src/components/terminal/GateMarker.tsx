import type { TerminalPoint } from "@leylek/shared";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FIXED_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import { FONTS } from "../../theme/typography";
import AppText from "../ui/AppText";
import DiagramMarker from "./DiagramMarker";

interface GateMarkerProps {
  position: TerminalPoint;
  name: string;
}

/** Unlike GateBadge, it hardly grows with the text size, so that it does not cover the route. */
export default function GateMarker({ position, name }: GateMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <DiagramMarker position={position}>
      <View aria-hidden style={styles.badge}>
        <AppText variant="control" style={styles.name}>
          {name}
        </AppText>
      </View>
    </DiagramMarker>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minHeight: 28,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.badge,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: FIXED_COLORS.gateBackground,
  },
  name: { fontFamily: FONTS.extraBold, color: FIXED_COLORS.gateText },
}));
