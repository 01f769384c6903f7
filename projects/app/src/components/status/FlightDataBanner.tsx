import { formatTimeWithDate, isFlightDataStale } from "@leylek/shared";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import Banner from "../ui/Banner";

interface FlightDataBannerProps {
  isOffline: boolean;
  feedCheckedAt: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Says how old the flight data is when the phone is offline or the feed is behind. */
export default function FlightDataBanner({
  isOffline,
  feedCheckedAt,
  style,
}: FlightDataBannerProps): ReactElement | null {
  const { t, language } = useLocalization();
  const now = useNow();
  if (!isOffline && !isFlightDataStale(feedCheckedAt, now)) return null;

  const message =
    feedCheckedAt === null
      ? t("common.neverUpdated")
      : t("common.lastUpdated", { time: formatTimeWithDate(feedCheckedAt, now, language) });
  return (
    <View style={style}>
      {isOffline ? (
        <Banner tone="neutral" icon={WifiOff} title={t("common.offline")} message={message} />
      ) : (
        <Banner
          tone="warning"
          icon={ClockAlert}
          title={t("common.staleFlights")}
          message={message}
        />
      )}
    </View>
  );
}
