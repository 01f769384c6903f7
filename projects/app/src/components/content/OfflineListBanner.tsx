import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsShortScreen } from "../../hooks/useLayoutMode";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import OfflineContentBanner from "../status/OfflineContentBanner";

/** Stays between a header and its list, so it shrinks to a strip on a short screen. */
export default function OfflineListBanner(): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={!isShortScreen && styles.card}>
      <OfflineContentBanner shape={isShortScreen ? "strip" : "card"} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
});
