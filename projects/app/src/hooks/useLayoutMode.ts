import { useWindowDimensions } from "react-native";

import { useServices } from "../context/ServicesContext";

// Screen sizes in points, divided by the text size multiplier.
const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 290;
const MIN_REGULAR_HEIGHT = 600;

/** `narrow` is a small phone. `stacked` is large text, which needs one item on each line. */
type LayoutMode = "regular" | "narrow" | "stacked";

/** Returns the window width in points, divided by the text size multiplier. */
export function useScaledWidth(): number {
  const { device } = useServices();
  // The window dimensions also change with the text size setting.
  return useWindowDimensions().width / device.getFontScale();
}

export function useLayoutMode(): LayoutMode {
  const scaledWidth = useScaledWidth();
  if (scaledWidth >= MIN_REGULAR_WIDTH) return "regular";
  return scaledWidth >= MIN_NARROW_WIDTH ? "narrow" : "stacked";
}

/** True when a full header would leave too little height for the content at this text size. */
export function useIsShortScreen(): boolean {
  const { device } = useServices();
  return useWindowDimensions().height / device.getFontScale() < MIN_REGULAR_HEIGHT;
}
