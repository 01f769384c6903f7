import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useMemo } from "react";

import { useOfflinePrefetch } from "../hooks/useOfflinePrefetch";
import FlightDetailScreen from "../screens/FlightDetailScreen";
import { type Theme, useTheme } from "../theme/useTheme";
import { LINKING } from "./linking";
import TabNavigator from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

function toNavigationTheme({ name, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: name === "dark",
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };
}

export default function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  useOfflinePrefetch();

  return (
    <NavigationContainer theme={navigationTheme} linking={LINKING} onReady={hideSplashScreen}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="FlightDetail" component={FlightDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
