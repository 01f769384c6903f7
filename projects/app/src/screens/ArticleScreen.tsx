import { ARTICLE_SECTION_LABELS } from "@leylek/shared";
import type { ReactElement } from "react";

import ArticlePage from "../components/article/ArticlePage";
import MissingPage from "../components/article/MissingPage";
import { useResource } from "../hooks/useResource";
import { useLocalization } from "../i18n/useLocalization";
import type { StackScreenProps } from "../navigation/types";
import { ARTICLES_RESOURCE } from "../services/api/contentResources";
import { getArticleStyle } from "../theme/articleStyles";

export default function ArticleScreen({
  route,
  navigation,
}: StackScreenProps<"Article">): ReactElement {
  const { t, localize } = useLocalization();
  const state = useResource(ARTICLES_RESOURCE);
  const article = state.data?.articles.find(({ id }) => id === route.params.articleId);
  if (!state.data || !article) return <MissingPage title={t("guide.title")} state={state} />;

  return (
    <ArticlePage
      page={article}
      overline={localize(ARTICLE_SECTION_LABELS[article.section])}
      categoryStyle={getArticleStyle(article)}
      photoCredits={state.data.photoCredits}
      isOffline={state.isOffline}
      onOpenMap={() => navigation.navigate("Map", { source: "articles", pageId: article.id })}
    />
  );
}
