import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { Route } from "@react-navigation/native";
import type { ReactElement } from "react";

import AppText from "../components/ui/AppText";
import TabList from "../components/ui/TabList";
import Touchable from "../components/ui/Touchable";
import { playSelectionHaptic } from "../lib/haptics";
import { createThemedStyles } from "../theme/createThemedStyles";
import { ICON_SIZE, SPACING } from "../theme/layout";
import { useTheme } from "../theme/useTheme";

/** Sizes each tab by its label: five tabs of equal width would cut the Turkish labels short. */
export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  function handlePress(route: Route<string>): void {
    playSelectionHaptic();
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <TabList style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const color = focused ? "accent" : "textSecondary";
        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={title}
            aria-selected={focused}
            style={styles.tab}
            onPress={() => handlePress(route)}
          >
            {tabBarIcon?.({ focused, color: colors[color], size: ICON_SIZE.lg })}
            <AppText variant="micro" color={color} numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));
