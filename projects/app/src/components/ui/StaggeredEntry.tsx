import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { FADE_DURATION_MS } from "../../theme/layout";

const STAGGER_DELAY_MS = 40;
const MAX_STAGGERED_ROW_COUNT = 10;

interface StaggeredEntryProps {
  /** The row's index among the visible rows when it mounts. Null shows it at once. */
  order: number | null;
  children: ReactNode;
}

export default function StaggeredEntry({ order, children }: StaggeredEntryProps): ReactElement {
  const isAnimated = order !== null && order >= 0 && order < MAX_STAGGERED_ROW_COUNT;
  const [delayMs] = useState(isAnimated ? order * STAGGER_DELAY_MS : null);
  const opacity = useSharedValue(delayMs === null ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (delayMs !== null)
      opacity.set(withDelay(delayMs, withTiming(1, { duration: FADE_DURATION_MS })));
  }, [delayMs, opacity]);

  return <Animated.View style={fadeStyle}>{children}</Animated.View>;
}
