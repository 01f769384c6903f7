import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useAlerts } from "../../context/AlertsContext";
import { useSettings } from "../../context/SettingsContext";
import { useLocalization } from "../../i18n/useLocalization";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Touchable from "../ui/Touchable";

/** Shown while notifications are on in Settings but the system does not permit them. */
export default function EnableAlertsBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useLocalization();
  const { permission, isPermissionMissing, requestPermission } = useAlerts();
  const { pushEnabled } = useSettings().settings;
  if (!pushEnabled || !isPermissionMissing) return null;

  const isDenied = permission === "denied";
  const title = t("alerts.bannerTitle");
  const message = t(isDenied ? "alerts.bannerDeniedMessage" : "alerts.bannerMessage");
  const action = t(isDenied ? "alerts.openSettings" : "alerts.enable");

  return (
    <Touchable
      accessibilityLabel={`${title} ${message} ${action}`}
      style={style}
      onPress={requestPermission}
    >
      <Banner tone="info" icon={BellOff} title={title} message={message}>
        <AppText variant="control" color="info" style={styles.action}>
          {action}
        </AppText>
      </Banner>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { paddingVertical: SPACING.xs, textDecorationLine: "underline" },
});
