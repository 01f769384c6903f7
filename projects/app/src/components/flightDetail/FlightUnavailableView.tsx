import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import NoConnectionView from "../status/NoConnectionView";
import StateView from "../ui/StateView";
import FlightDetailSkeleton from "./FlightDetailSkeleton";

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
  return <FlightDetailSkeleton />;
}
