import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import Screen from "../ui/Screen";
import StateView from "../ui/StateView";

export default function ErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <StateView
        icon={TriangleAlert}
        title={t("common.errorTitle")}
        message={t("common.errorMessage")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </Screen>
  );
}
