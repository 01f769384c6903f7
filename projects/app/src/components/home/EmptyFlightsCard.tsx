import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import BrandGradient from "../ui/BrandGradient";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

export default function EmptyFlightsCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useLocalization();
  const isStacked = useLayoutMode() === "stacked";
  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={t("homeFlights.emptyTitle")}
        style={styles.row}
        onPress={onPress}
      >
        {!isStacked && (
          <View style={styles.iconTile}>
            <BrandGradient />
            <Icon icon={BookmarkPlus} size="lg" color="textOnBrand" />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="rowTitle">{t("homeFlights.emptyTitle")}</AppText>
          <AppText variant="detail" color="textSecondary">
            {t("homeFlights.emptyMessage")}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  iconTile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  text: { flex: 1 },
});
