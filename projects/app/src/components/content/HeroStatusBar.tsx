import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useLayoutEffect } from "react";
import { Platform } from "react-native";

import { useAppNavigation } from "../../navigation/useAppNavigation";

export default function HeroStatusBar({ isLight }: { isLight: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const style = isLight ? "light" : "auto";

  // iOS takes the style from the top screen of the native stack, and ignores StatusBar.
  useLayoutEffect(() => {
    if (Platform.OS === "ios") navigation.setOptions({ statusBarStyle: style });
  }, [navigation, style]);

  return isFocused ? <StatusBar style={style} /> : null;
}
