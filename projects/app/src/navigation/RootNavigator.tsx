import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useMemo, useState } from "react";

import { useOfflinePrefetch } from "../hooks/useOfflinePrefetch";
import AboutScreen from "../screens/AboutScreen";
import ArticleListScreen from "../screens/ArticleListScreen";
import ArticleScreen from "../screens/ArticleScreen";
import CityGuideScreen from "../screens/CityGuideScreen";
import FlightDetailScreen from "../screens/FlightDetailScreen";
import MapScreen from "../screens/MapScreen";
import PlaceDetailScreen from "../screens/PlaceDetailScreen";
import SettingsScreen from "../screens/SettingsScreen";
import { type Theme, useTheme } from "../theme/useTheme";
import { LINKING } from "./linking";
import TabNavigator from "./TabNavigator";
import type { RootStackParamList } from "./types";
import { usePushNotifications } from "./usePushNotifications";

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
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useOfflinePrefetch();
  usePushNotifications(navigationRef, isReady);

  function handleReady(): void {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={LINKING}
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="FlightDetail" component={FlightDetailScreen} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="Services" component={ArticleListScreen} />
        <Stack.Screen name="Info" component={ArticleListScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="CityGuide" component={CityGuideScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
