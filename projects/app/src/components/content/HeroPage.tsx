import type { PhotoCredits } from "@leylek/shared";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import OfflineContentBanner from "../status/OfflineContentBanner";
import Hero, { type HeroContent } from "./Hero";
import HeroTopBar from "./HeroTopBar";
import PhotoCreditLine from "./PhotoCreditLine";

/** With less of the hero left below the status bar, its title would slide under Back. */
const MIN_VISIBLE_HERO_HEIGHT = 120;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface HeroPageProps extends HeroContent {
  photoCredits: PhotoCredits;
  isOffline: boolean;
  /** An ActionBar. */
  footer?: ReactElement;
  children: ReactNode;
}

/** A whole screen that opens with a gallery under the status bar. */
export default function HeroPage({
  photoCredits,
  isOffline,
  footer,
  children,
  ...hero
}: HeroPageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [heroHeight, setHeroHeight] = useState(0);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const maxHeroOffset = Math.max(0, heroHeight - insets.top - MIN_VISIBLE_HERO_HEIGHT);
  const photoUrl = hero.photos[photoIndex];
  const credit = photoUrl === undefined ? undefined : photoCredits[photoUrl];

  return (
    <View style={styles.screen}>
      <HeroTopBar title={hero.title} hasPhoto={hero.photos.length > 0} isOpaque={isHeroHidden} />
      <ScrollView
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
        onScroll={({ nativeEvent }) => setIsHeroHidden(nativeEvent.contentOffset.y > maxHeroOffset)}
      >
        <Hero
          {...hero}
          photoIndex={photoIndex}
          measuredHeight={heroHeight}
          onChangePhotoIndex={setPhotoIndex}
          onChangeHeight={setHeroHeight}
        />
        {credit && <PhotoCreditLine credit={credit} />}
        <View style={[styles.body, credit && styles.bodyUnderCredit]}>
          {isOffline && <OfflineContentBanner />}
          {children}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { gap: SPACING.md, padding: SCREEN_GUTTER },
  bodyUnderCredit: { paddingTop: 0 },
}));
