import type { ReactElement } from "react";

import MissingPage from "../components/article/MissingPage";
import ContentScrollView from "../components/content/ContentScrollView";
import MapPointList from "../components/map/MapPointList";
import PointMapCard from "../components/map/PointMapCard";
import AppText from "../components/ui/AppText";
import DetailHeader from "../components/ui/DetailHeader";
import Screen from "../components/ui/Screen";
import { useResource } from "../hooks/useResource";
import { useLocalization } from "../i18n/useLocalization";
import type { StackScreenProps } from "../navigation/types";
import { ARTICLES_RESOURCE, CITY_GUIDE_RESOURCE } from "../services/api/contentResources";

export default function MapScreen({ route }: StackScreenProps<"Map">): ReactElement {
  const { t, localize } = useLocalization();
  const articles = useResource(ARTICLES_RESOURCE);
  const cityGuide = useResource(CITY_GUIDE_RESOURCE);
  const isCityGuide = route.params.source === "cityguide";
  const state = isCityGuide ? cityGuide : articles;
  const pages = isCityGuide ? cityGuide.data?.sections : articles.data?.articles;
  const page = pages?.find(({ id }) => id === route.params.pageId);
  if (!page || page.mapPoints.length === 0) {
    return <MissingPage title={t("guide.map")} state={state} />;
  }

  return (
    <Screen>
      <DetailHeader title={t("guide.map")} subtitle={localize(page.title)} />
      <ContentScrollView state={state}>
        <PointMapCard points={page.mapPoints} />
        <MapPointList points={page.mapPoints} />
        <AppText variant="detail" color="textSecondary">
          {t("guide.mapNote")}
        </AppText>
      </ContentScrollView>
    </Screen>
  );
}
