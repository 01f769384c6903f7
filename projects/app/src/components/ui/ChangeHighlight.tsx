import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { FADE_DURATION_MS } from "../../theme/layout";

const PULSE_COUNT = 2;
const PULSE_SCALE = 1.15;
const TIMING = { duration: FADE_DURATION_MS };

interface ChangeHighlightProps {
  /** Identifies the record, so that a list row reused for another record does not pulse. */
  recordId: string;
  value: string | null;
  children: ReactNode;
}

/** Pulses its children briefly when `value` changes. */
export default function ChangeHighlight({
  recordId,
  value,
  children,
}: ChangeHighlightProps): ReactElement {
  const previousRef = useRef({ recordId, value });
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { recordId, value };
    if (previous.recordId !== recordId || previous.value === value) return;
    const pulse = withSequence(withTiming(PULSE_SCALE, TIMING), withTiming(1, TIMING));
    scale.set(withRepeat(pulse, PULSE_COUNT));
  }, [recordId, value, scale]);

  return <Animated.View style={pulseStyle}>{children}</Animated.View>;
}
