import {
  ARTICLE_SECTION_LABELS,
  type ArticleSection,
  INFO_SECTIONS,
  SERVICE_SECTIONS,
} from "@leylek/shared";
import type { ReactElement } from "react";

import ArticleList from "../components/article/ArticleList";
import OfflineListBanner from "../components/content/OfflineListBanner";
import ThumbnailListSkeleton from "../components/content/ThumbnailListSkeleton";
import MissingContentView from "../components/status/MissingContentView";
import DetailHeader from "../components/ui/DetailHeader";
import Screen from "../components/ui/Screen";
import { useResource } from "../hooks/useResource";
import { useLocalization } from "../i18n/useLocalization";
import type { StackScreenProps } from "../navigation/types";
import { ARTICLES_RESOURCE } from "../services/api/contentResources";

/** Services and Info: all their sections, or the one that the route names. */
export default function ArticleListScreen({
  route,
  navigation,
}: StackScreenProps<"Services" | "Info">): ReactElement {
  const { t, localize } = useLocalization();
  const state = useResource(ARTICLES_RESOURCE);
  const title = route.name === "Services" ? t("guide.services") : t("guide.info");
  const sections: readonly ArticleSection[] =
    route.name === "Services" ? SERVICE_SECTIONS : INFO_SECTIONS;
  // A link can name a section that does not exist.
  const section = sections.find((candidate) => candidate === route.params?.section);
  const listedSections = section ? [section] : sections;
  const articles =
    state.data?.articles.filter((article) => listedSections.includes(article.section)) ?? [];

  return (
    <Screen>
      {section ? (
        <DetailHeader title={localize(ARTICLE_SECTION_LABELS[section])} subtitle={title} />
      ) : (
        <DetailHeader title={title} />
      )}
      {state.isOffline && articles.length > 0 && <OfflineListBanner />}
      {articles.length === 0 ? (
        <MissingContentView state={state} skeleton={<ThumbnailListSkeleton />} />
      ) : (
        <ArticleList
          articles={articles}
          hasSectionHeaders={!section}
          onRefresh={state.refresh}
          onOpenArticle={(articleId) => navigation.navigate("Article", { articleId })}
        />
      )}
    </Screen>
  );
}
