import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import Banner, { type BannerProps } from "../ui/Banner";

export default function OfflineContentBanner({ shape }: Pick<BannerProps, "shape">): ReactElement {
  const { t } = useLocalization();
  return (
    <Banner
      tone="neutral"
      icon={WifiOff}
      title={t("common.offline")}
      message={t("common.offlineContent")}
      shape={shape}
    />
  );
}
