import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { joinLabelParts } from "../../lib/joinText";
import type { CategoryStyle } from "../../theme/categoryStyles";
import { FIXED_COLORS, LIGHT_COLORS } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";
import ContentPhoto from "./ContentPhoto";
import PhotoOverlay from "./PhotoOverlay";

const ICON_SIZE = 48;
const ICON_TOP = SPACING.lg;

interface PhotoCardProps {
  title: string;
  detail: string;
  badge?: string;
  photoUrl: string | undefined;
  categoryStyle: CategoryStyle;
  minHeight: number;
  onPress: () => void;
}

export default function PhotoCard({
  title,
  detail,
  badge,
  photoUrl,
  categoryStyle,
  minHeight,
  onPress,
}: PhotoCardProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={joinLabelParts(title, badge, detail)}
      style={[styles.card, { minHeight }]}
      onPress={onPress}
    >
      <ContentPhoto
        url={photoUrl}
        size="card"
        categoryStyle={categoryStyle}
        iconSize={ICON_SIZE}
        iconTop={ICON_TOP}
      />
      <View style={styles.header}>
        {badge !== undefined && (
          <View style={styles.badge}>
            <AppText variant="chip" numberOfLines={1} style={styles.badgeText}>
              {badge}
            </AppText>
          </View>
        )}
      </View>
      <PhotoOverlay hasPhoto={photoUrl !== undefined}>
        <AppText variant="heading" color="textOnBrand" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detailStrong" color="textOnBrand" numberOfLines={3}>
          {detail}
        </AppText>
      </PhotoOverlay>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
  // Keeps the badge and the title clear of the placeholder's icon.
  header: {
    zIndex: 1,
    minHeight: ICON_TOP + ICON_SIZE,
    alignItems: "flex-start",
    marginRight: ICON_SIZE + SPACING.lg,
    padding: SPACING.md,
  },
  badge: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: FIXED_COLORS.white,
  },
  badgeText: { color: LIGHT_COLORS.textPrimary },
});
