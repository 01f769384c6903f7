import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import type { ResourceState } from "../../hooks/useResource";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import OfflineContentBanner from "../status/OfflineContentBanner";

interface ContentScrollViewProps {
  state: ResourceState<unknown>;
  children: ReactNode;
}

/** The body of a stack screen that shows a resource, with pull to refresh and the offline banner. */
export default function ContentScrollView({
  state,
  children,
}: ContentScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(state.refresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
    >
      {state.isOffline && <OfflineContentBanner />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
});
