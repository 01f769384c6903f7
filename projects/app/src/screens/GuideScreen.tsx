import { ARTICLE_SECTION_LABELS, type ArticleSection, SERVICE_SECTIONS } from "@leylek/shared";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import PhotoCard from "../components/content/PhotoCard";
import TileGrid from "../components/content/TileGrid";
import InfoSectionList from "../components/guide/InfoSectionList";
import OfflineContentBanner from "../components/status/OfflineContentBanner";
import IconButton from "../components/ui/IconButton";
import Screen from "../components/ui/Screen";
import ScreenHeader from "../components/ui/ScreenHeader";
import SectionHeader from "../components/ui/SectionHeader";
import { useResource } from "../hooks/useResource";
import { useLocalization } from "../i18n/useLocalization";
import { useAppNavigation } from "../navigation/useAppNavigation";
import { ARTICLES_RESOURCE, CITY_GUIDE_RESOURCE } from "../services/api/contentResources";
import { ARTICLE_SECTION_STYLES, CITY_GUIDE_STYLES } from "../theme/categoryStyles";
import { SCREEN_GUTTER, SPACING } from "../theme/layout";

const CITY_GUIDE_CARD_HEIGHT = 168;

export default function GuideScreen(): ReactElement {
  const { t, localize } = useLocalization();
  const navigation = useAppNavigation();
  const cityGuide = useResource(CITY_GUIDE_RESOURCE).data;
  const { data: articleList, isOffline } = useResource(ARTICLES_RESOURCE);

  const serviceTiles = SERVICE_SECTIONS.map((section) => ({
    ...ARTICLE_SECTION_STYLES[section],
    label: section === "terminal" ? t("guide.terminal") : localize(ARTICLE_SECTION_LABELS[section]),
    onPress: () => navigation.navigate("Services", { section }),
  }));

  function handleOpenInfoSection(section: ArticleSection): void {
    const articles = articleList?.articles.filter((article) => article.section === section);
    const onlyArticle = articles?.length === 1 ? articles[0] : undefined;
    if (onlyArticle) navigation.navigate("Article", { articleId: onlyArticle.id });
    else navigation.navigate("Info", { section });
  }

  return (
    <Screen>
      <ScreenHeader title={t("guide.title")}>
        <IconButton
          icon={Settings}
          accessibilityLabel={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </ScreenHeader>
      <ScrollView contentContainerStyle={styles.content}>
        {isOffline && articleList && <OfflineContentBanner />}
        <PhotoCard
          title={t("guide.cityGuideTitle")}
          detail={t("guide.cityGuideSummary")}
          badge={t("guide.cityGuide")}
          photoUrl={cityGuide?.sections[0]?.photos[0]}
          categoryStyle={CITY_GUIDE_STYLES.see}
          minHeight={CITY_GUIDE_CARD_HEIGHT}
          onPress={() => navigation.navigate("CityGuide")}
        />
        <View>
          <SectionHeader
            title={t("guide.services")}
            onSeeAll={() => navigation.navigate("Services")}
          />
          <TileGrid tiles={serviceTiles} />
        </View>
        <View>
          <SectionHeader title={t("guide.info")} onSeeAll={() => navigation.navigate("Info")} />
          <InfoSectionList onOpenSection={handleOpenInfoSection} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
