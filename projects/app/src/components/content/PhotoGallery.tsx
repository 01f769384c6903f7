import type { ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import CategoryPlaceholder, { type CategoryPlaceholderProps } from "./CategoryPlaceholder";
import ContentPhoto from "./ContentPhoto";

/** The visible photo and one on each side. */
const LOADED_PHOTO_COUNT = 3;

interface PhotoGalleryProps extends CategoryPlaceholderProps {
  photos: string[];
  height: number;
  onChangeIndex: (photoIndex: number) => void;
}

/** Fills a parent as wide as the screen with photos that page sideways. */
export default function PhotoGallery({
  photos,
  height,
  onChangeIndex,
  ...placeholderProps
}: PhotoGalleryProps): ReactElement {
  const { t } = useLocalization();
  const { width } = useWindowDimensions();
  if (photos.length === 0) return <CategoryPlaceholder {...placeholderProps} />;

  return (
    <FlatList
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={1}
      windowSize={LOADED_PHOTO_COUNT}
      data={photos}
      getItemLayout={(_photos, index) => ({ index, length: width, offset: index * width })}
      renderItem={({ item: url, index }) => (
        <View
          accessible
          role="img"
          accessibilityLabel={t("content.photoPosition", {
            number: index + 1,
            total: photos.length,
          })}
          style={{ width, height }}
        >
          <ContentPhoto url={url} size="hero" {...placeholderProps} />
        </View>
      )}
      style={StyleSheet.absoluteFill}
      onScroll={({ nativeEvent }) => onChangeIndex(Math.round(nativeEvent.contentOffset.x / width))}
    />
  );
}
