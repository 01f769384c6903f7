import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";

// iOS has no trait for "tablist" or "tab". VoiceOver takes the subviews of a "tabbar" for tabs, so
// the view must not be flattened.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: "tabbar", collapsable: false },
  default: { role: "tablist" },
});

export default function TabList(props: ViewProps): ReactElement {
  return <View {...ROLE_PROPS} {...props} />;
}
