import type { ReactElement } from "react";

import ArticlePage from "../components/article/ArticlePage";
import ContentScrollView from "../components/content/ContentScrollView";
import PageSkeleton from "../components/content/PageSkeleton";
import PhotoCard from "../components/content/PhotoCard";
import CityGuideSkeleton from "../components/guide/CityGuideSkeleton";
import MissingContentView from "../components/status/MissingContentView";
import AppText from "../components/ui/AppText";
import DetailHeader from "../components/ui/DetailHeader";
import Screen from "../components/ui/Screen";
import { useResource } from "../hooks/useResource";
import { useLocalization } from "../i18n/useLocalization";
import type { StackScreenProps } from "../navigation/types";
import { CITY_GUIDE_RESOURCE } from "../services/api/contentResources";
import { CITY_GUIDE_STYLES } from "../theme/categoryStyles";

const SECTION_CARD_HEIGHT = 148;

/** The section that the route names, or else the list of sections. */
export default function CityGuideScreen({
  route,
  navigation,
}: StackScreenProps<"CityGuide">): ReactElement {
  const { t, localize } = useLocalization();
  const state = useResource(CITY_GUIDE_RESOURCE);
  const header = <DetailHeader title={t("guide.cityGuide")} subtitle={t("guide.cityGuideTitle")} />;

  if (!state.data || state.data.sections.length === 0) {
    const skeleton = route.params?.sectionId ? (
      <PageSkeleton />
    ) : (
      <CityGuideSkeleton cardHeight={SECTION_CARD_HEIGHT} />
    );
    return (
      <Screen>
        {header}
        <MissingContentView state={state} skeleton={skeleton} />
      </Screen>
    );
  }

  const { sections, photoCredits } = state.data;
  const section = sections.find(({ id }) => id === route.params?.sectionId);
  const attribution = (
    <AppText variant="detail" color="textSecondary">
      {localize(state.data.attribution)}
    </AppText>
  );

  if (section) {
    return (
      <ArticlePage
        page={section}
        overline={t("guide.cityGuide")}
        categoryStyle={CITY_GUIDE_STYLES[section.id]}
        photoCredits={photoCredits}
        isOffline={state.isOffline}
        onOpenMap={() => navigation.navigate("Map", { source: "cityguide", pageId: section.id })}
      >
        {attribution}
      </ArticlePage>
    );
  }

  return (
    <Screen>
      {header}
      <ContentScrollView state={state}>
        {sections.map(({ id, title, summary, photos }) => (
          <PhotoCard
            key={id}
            title={localize(title)}
            detail={localize(summary)}
            photoUrl={photos[0]}
            categoryStyle={CITY_GUIDE_STYLES[id]}
            minHeight={SECTION_CARD_HEIGHT}
            onPress={() => navigation.push("CityGuide", { sectionId: id })}
          />
        ))}
        {attribution}
      </ContentScrollView>
    </Screen>
  );
}
