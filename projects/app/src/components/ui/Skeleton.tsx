import { type ReactElement, type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useLocalization } from "../../i18n/useLocalization";

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses the SkeletonBlock elements inside it and announces them as one loading indicator. */
export default function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useLocalization();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t("common.loading")}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
