import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import StateView from "../ui/StateView";

interface NoConnectionViewProps {
  onRetry: () => Promise<unknown>;
}

export default function NoConnectionView({ onRetry }: NoConnectionViewProps): ReactElement {
  const { t } = useLocalization();
  return (
    <StateView
      icon={WifiOff}
      title={t("common.noConnectionTitle")}
      message={t("common.noConnectionMessage")}
      action={{ label: t("common.retry"), onPress: () => void onRetry() }}
    />
  );
}
