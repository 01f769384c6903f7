import type { CodeshareRef } from "@leylek/shared";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FIXED_COLORS, LIGHT_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS } from "../../theme/layout";
import AppText from "../ui/AppText";
import RemoteImage from "../ui/RemoteImage";

export const AIRLINE_LOGO_SIZE = 36;

interface AirlineLogoProps {
  carrier: CodeshareRef;
  size?: number;
}

export default function AirlineLogo({
  carrier,
  size = AIRLINE_LOGO_SIZE,
}: AirlineLogoProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <RemoteImage
        url={carrier.logoUrl}
        placeholder={
          <AppText variant="micro" style={styles.code}>
            {carrier.carrierCode}
          </AppText>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: FIXED_COLORS.white,
    overflow: "hidden",
  },
  code: { color: LIGHT_COLORS.textSecondary },
}));
