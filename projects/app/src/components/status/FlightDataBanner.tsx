import { formatTimeWithDate, isFlightDataStale } from "@leylek/shared";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { useNow } from "../../context/NowContext";
import { useChangeAnnouncement } from "../../hooks/useChangeAnnouncement";
import { useLocalization } from "../../i18n/useLocalization";
import { preventLineBreaks } from "../../lib/joinText";
import Banner, { type BannerProps } from "../ui/Banner";

interface FlightDataBannerProps extends Pick<BannerProps, "shape"> {
  isOffline: boolean;
  feedCheckedAt: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Says how old the flight data is when the phone is offline or the feed is behind. */
export default function FlightDataBanner({
  isOffline,
  feedCheckedAt,
  shape,
  style,
}: FlightDataBannerProps): ReactElement | null {
  const { t, language } = useLocalization();
  const now = useNow();
  const isVisible = isOffline || isFlightDataStale(feedCheckedAt, now);
  const title = t(isOffline ? "common.offline" : "common.staleFlights");
  useChangeAnnouncement(isVisible ? title : "");
  if (!isVisible) return null;

  const message =
    feedCheckedAt === null
      ? t("common.neverUpdated")
      : preventLineBreaks(
          t("common.lastUpdated", { time: formatTimeWithDate(feedCheckedAt, now, language) }),
        );
  return (
    <View style={style}>
      <Banner
        tone={isOffline ? "neutral" : "warning"}
        icon={isOffline ? WifiOff : ClockAlert}
        title={title}
        message={message}
        shape={shape}
      />
    </View>
  );
}
