import BellRing from "lucide-react-native/icons/bell-ring";
import { type ComponentRef, type ReactElement, useRef } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { applyOpacity, FIXED_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import BrandGradient from "../ui/BrandGradient";
import Button from "../ui/Button";
import Icon from "../ui/Icon";

const ICON_TILE_SIZE = 76;

interface PermissionSheetProps {
  onAccept: () => void;
  onDecline: () => void;
}

/** Explains alerts before the system's dialog, which iOS shows only once. */
export default function PermissionSheet({
  onAccept,
  onDecline,
}: PermissionSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const isStacked = useLayoutMode() === "stacked";
  const { top, bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => scrollViewRef.current?.flashScrollIndicators()}
      onRequestClose={onDecline}
    >
      <View
        style={[styles.backdrop, { paddingTop: top + SPACING.lg }]}
        onAccessibilityEscape={onDecline}
      >
        <View style={[styles.sheet, { paddingBottom: Math.max(bottom, SPACING.lg) }]}>
          <ScrollView
            ref={scrollViewRef}
            persistentScrollbar
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {!isStacked && (
              <View style={styles.iconTile}>
                <BrandGradient />
                <Icon icon={BellRing} size="xl" color="textOnBrand" />
              </View>
            )}
            <AppText role="heading" variant="heading" style={styles.text}>
              {t("alerts.explanationTitle")}
            </AppText>
            <AppText color="textSecondary" style={styles.text}>
              {t("alerts.explanationMessage")}
            </AppText>
          </ScrollView>
          <Button label={t("alerts.enable")} onPress={onAccept} />
          <Button label={t("alerts.notNow")} variant="secondary" onPress={onDecline} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: "flex-end",
    backgroundColor: applyOpacity(FIXED_COLORS.black, 0.55),
  },
  sheet: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.lg,
  },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
    overflow: "hidden",
  },
  text: { paddingHorizontal: SPACING.sm, textAlign: "center" },
}));
