import {
  type Article,
  type CityGuideSection,
  formatAirportDate,
  type PhotoCredits,
} from "@leylek/shared";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import type { CategoryStyle } from "../../theme/categoryStyles";
import HeroPage from "../content/HeroPage";
import ActionBar from "../ui/ActionBar";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import HtmlBody from "./HtmlBody";

interface ArticlePageProps {
  page: Article | CityGuideSection;
  overline: string;
  categoryStyle: CategoryStyle;
  photoCredits: PhotoCredits;
  isOffline: boolean;
  /** Shown at the foot of the page. */
  children?: ReactNode;
  onOpenMap: () => void;
}

export default function ArticlePage({
  page,
  children,
  onOpenMap,
  ...heroPageProps
}: ArticlePageProps): ReactElement {
  const { t, language, localize } = useLocalization();
  const isStacked = useLayoutMode() === "stacked";
  const updateDate = formatAirportDate(page.updatedAt, language, "withYear");
  const mapBar = (
    <ActionBar>
      <Button
        label={t("guide.showOnMap")}
        icon={isStacked ? undefined : MapIcon}
        style={styles.action}
        onPress={onOpenMap}
      />
    </ActionBar>
  );

  return (
    <HeroPage
      key={page.id}
      title={localize(page.title)}
      photos={page.photos}
      footer={page.mapPoints.length > 0 ? mapBar : undefined}
      {...heroPageProps}
    >
      <HtmlBody html={localize(page.body)} />
      <AppText variant="detail" color="textSecondary">
        {t("common.lastUpdated", { time: updateDate })}
      </AppText>
      {children}
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
