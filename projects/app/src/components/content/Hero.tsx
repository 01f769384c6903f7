import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { CategoryStyle } from "../../theme/categoryStyles";
import { FIXED_COLORS } from "../../theme/colors";
import { HUES } from "../../theme/hues";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";
import PhotoGallery from "./PhotoGallery";
import PhotoOverlay from "./PhotoOverlay";

// Heights below the status bar, as fractions of the screen width.
const PHOTO_HEIGHT_RATIO = 0.66;
const PLACEHOLDER_HEIGHT_RATIO = 0.5;
const ICON_SIZE = 76;
const DOT_SIZE = 6;

export interface HeroContent {
  title: string;
  /** Shown in capitals above the title. */
  overline?: string;
  subtitle?: string;
  photos: string[];
  categoryStyle: CategoryStyle;
}

interface HeroProps extends HeroContent {
  photoIndex: number;
  /** The last value of `onChangeHeight`, or 0 before the first layout. */
  measuredHeight: number;
  onChangePhotoIndex: (photoIndex: number) => void;
  onChangeHeight: (height: number) => void;
}

export default function Hero({
  title,
  overline,
  subtitle,
  photos,
  categoryStyle,
  photoIndex,
  measuredHeight,
  onChangePhotoIndex,
  onChangeHeight,
}: HeroProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasPhoto = photos.length > 0;
  const minHeight = Math.round(
    top + width * (hasPhoto ? PHOTO_HEIGHT_RATIO : PLACEHOLDER_HEIGHT_RATIO),
  );
  const iconTop = top + SPACING.lg;
  const backgroundColor = hasPhoto ? FIXED_COLORS.black : HUES[categoryStyle.hue].gradient[0];

  return (
    <View
      style={{ minHeight, paddingTop: iconTop + ICON_SIZE }}
      onLayout={({ nativeEvent }) => onChangeHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.overscroll, { top: -height, height, backgroundColor }]} />
      <PhotoGallery
        photos={photos}
        height={Math.max(minHeight, measuredHeight)}
        categoryStyle={categoryStyle}
        iconSize={ICON_SIZE}
        iconTop={iconTop}
        onChangeIndex={onChangePhotoIndex}
      />
      <PhotoOverlay hasPhoto={hasPhoto}>
        {overline !== undefined && <Caption color="textOnBrand">{overline}</Caption>}
        <AppText role="heading" variant="title" color="textOnBrand">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="control" color="textOnBrand">
            {subtitle}
          </AppText>
        )}
        <View style={styles.dots}>
          {photos.length > 1 &&
            photos.map((_url, index) => (
              <View key={index} style={[styles.dot, index !== photoIndex && styles.inactiveDot]} />
            ))}
        </View>
      </PhotoOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the light status bar legible while iOS lets the page be pulled down.
  overscroll: { position: "absolute", right: 0, left: 0 },
  dots: { flexDirection: "row", justifyContent: "center", gap: SPACING.xs, marginTop: SPACING.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
  },
  inactiveDot: { opacity: 0.4 },
});
