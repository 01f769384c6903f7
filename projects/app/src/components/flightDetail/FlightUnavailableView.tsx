import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import NoConnectionView from "../status/NoConnectionView";
import Skeleton from "../ui/Skeleton";
import SkeletonBlock from "../ui/SkeletonBlock";
import StateView from "../ui/StateView";

interface FlightUnavailableViewProps {
  isOffline: boolean;
  isNotFound: boolean;
  onRetry: () => Promise<unknown>;
  onFindFlight: () => void;
}

/** Flight detail while the phone has no copy of the flight. */
export default function FlightUnavailableView({
  isOffline,
  isNotFound,
  onRetry,
  onFindFlight,
}: FlightUnavailableViewProps): ReactElement {
  const { t } = useLocalization();
  if (isOffline) return <NoConnectionView onRetry={onRetry} />;
  if (isNotFound) {
    return (
      <StateView
        icon={SearchX}
        title={t("flight.notFoundTitle")}
        message={t("flight.notFoundMessage")}
        action={{ label: t("flight.findFlight"), onPress: onFindFlight }}
      />
    );
  }
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={300} radius="card" />
      <SkeletonBlock height={280} radius="card" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
