import { type Article, ARTICLE_SECTION_LABELS } from "@leylek/shared";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { getArticleStyle } from "../../theme/articleStyles";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import ThumbnailRow from "../content/ThumbnailRow";
import ListCell from "../ui/ListCell";
import SectionHeader from "../ui/SectionHeader";

interface ArticleListProps {
  /** Ordered by section. */
  articles: Article[];
  hasSectionHeaders: boolean;
  onRefresh: () => Promise<unknown>;
  onOpenArticle: (articleId: string) => void;
}

export default function ArticleList({
  articles,
  hasSectionHeaders,
  onRefresh,
  onOpenArticle,
}: ArticleListProps): ReactElement {
  const { localize } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);

  function renderItem({ item: article, index }: { item: Article; index: number }): ReactElement {
    const isFirstInSection = article.section !== articles[index - 1]?.section;
    const title = localize(article.title);
    const summary = localize(article.summary);
    return (
      <View style={styles.item}>
        {hasSectionHeaders && isFirstInSection && (
          <View style={index > 0 && styles.laterHeader}>
            <SectionHeader title={localize(ARTICLE_SECTION_LABELS[article.section])} />
          </View>
        )}
        <ThumbnailRow
          title={title}
          detail={summary}
          photoUrl={article.photos[0]}
          categoryStyle={getArticleStyle(article)}
          accessibilityLabel={joinLabelParts(title, summary)}
          onPress={() => onOpenArticle(article.id)}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={articles}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={(article) => article.id}
      contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom: bottom + SPACING.md }}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
  laterHeader: { marginTop: SPACING.sm },
});
