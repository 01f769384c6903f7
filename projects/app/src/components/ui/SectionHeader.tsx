import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import TextButton from "./TextButton";

interface SectionHeaderProps {
  title: string;
  onSeeAll?: () => void;
}

export default function SectionHeader({ title, onSeeAll }: SectionHeaderProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {onSeeAll && (
        <TextButton
          label={t("common.seeAll")}
          accessibilityLabel={joinLabelParts(t("common.seeAll"), title)}
          onPress={onSeeAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1, paddingVertical: SPACING.xs },
});
