import {
  CATEGORY_LABELS,
  formatOpeningState,
  getOpeningState,
  type Place,
  ZONE_LABELS,
} from "@leylek/shared";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Carousel, type CarouselPanGesture } from "react-native-reanimated-carousel";

import { useNow } from "../../context/NowContext";
import { useServices } from "../../context/ServicesContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useResource } from "../../hooks/useResource";
import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails } from "../../lib/joinText";
import { useAppNavigation, useOpenPlace } from "../../navigation/useAppNavigation";
import { PLACES_RESOURCE } from "../../services/api/contentResources";
import { PLACE_CATEGORY_STYLES } from "../../theme/categoryStyles";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import { getMaxFontScale, TEXT_STYLES } from "../../theme/typography";
import PhotoCard from "../content/PhotoCard";
import SectionHeader from "../ui/SectionHeader";
import Skeleton from "../ui/Skeleton";
import SkeletonBlock from "../ui/SkeletonBlock";

const CARD_WIDTH = 248;
const LARGE_TEXT_CARD_WIDTH = 276;
// The carousel cannot size itself from its items, so each card has room for its longest text.
const CARD_HEIGHT_WITHOUT_TEXT = 76;
const MAX_TEXT_HEIGHT = 2 * (TEXT_STYLES.heading.lineHeight + TEXT_STYLES.detailStrong.lineHeight);
const MAX_FONT_SCALE = getMaxFontScale("detailStrong");
const RENDERED_CARD_COUNT = 5;
const PAN_ACTIVATION_OFFSET = 10;

function listFeaturedPlaces(places: Place[]): Place[] {
  return places
    .filter((place) => place.featured)
    .sort((first, second) => (first.featuredRank ?? 0) - (second.featuredRank ?? 0));
}

/** Leaves a vertical drag to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET]);
}

/** Belongs inside the screen gutter, over which the carousel extends to both edges. */
export default function FeaturedShops(): ReactElement | null {
  const { t, language, localize } = useLocalization();
  const now = useNow();
  const navigation = useAppNavigation();
  const openPlace = useOpenPlace();
  const { width } = useWindowDimensions();
  const fontScale = Math.min(useServices().device.getFontScale(), MAX_FONT_SCALE);
  const cardSize = {
    width: useLayoutMode() === "stacked" ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH,
    height: CARD_HEIGHT_WITHOUT_TEXT + Math.ceil(MAX_TEXT_HEIGHT * fontScale),
  };
  const { data, isOffline } = useResource(PLACES_RESOURCE);
  const places = useMemo(() => listFeaturedPlaces(data?.places ?? []), [data]);
  const isLoading = !data && !isOffline;
  if (places.length === 0 && !isLoading) return null;

  function renderCard({ item: place }: { item: Place }): ReactElement {
    return (
      <View style={styles.item}>
        <PhotoCard
          title={localize(place.name)}
          detail={joinDetails(
            localize(ZONE_LABELS[place.zone]),
            formatOpeningState(getOpeningState(place, now), language),
          )}
          badge={localize(CATEGORY_LABELS[place.category])}
          photoUrl={place.photos[0]}
          categoryStyle={PLACE_CATEGORY_STYLES[place.category]}
          minHeight={cardSize.height}
          onPress={() => openPlace(place.id)}
        />
      </View>
    );
  }

  return (
    <View>
      <SectionHeader
        title={t("content.featuredShops")}
        onSeeAll={() => navigation.navigate("Tabs", { screen: "ShopAndDine" })}
      />
      <View style={styles.track}>
        {isLoading ? (
          <Skeleton style={[styles.item, styles.skeleton]}>
            <SkeletonBlock {...cardSize} radius="card" />
            <SkeletonBlock {...cardSize} radius="card" />
          </Skeleton>
        ) : (
          <Carousel
            data={places}
            renderItem={renderCard}
            keyExtractor={(place) => place.id}
            itemSize={cardSize.width + SCREEN_GUTTER}
            // A loop of fewer cards would show one of them twice.
            loop={places.length > 2}
            renderWindowSize={RENDERED_CARD_COUNT}
            style={{ width, height: cardSize.height }}
            onConfigurePanGesture={configurePanGesture}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: -SCREEN_GUTTER, marginBottom: SPACING.xs, overflow: "hidden" },
  item: { paddingLeft: SCREEN_GUTTER },
  skeleton: { flexDirection: "row", gap: SCREEN_GUTTER },
});
