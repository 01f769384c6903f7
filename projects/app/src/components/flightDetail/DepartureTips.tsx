import type { FlightPhaseKind, Scope } from "@leylek/shared";
import { Fragment, type ReactElement } from "react";

import { useSecondaryData } from "../../hooks/useResource";
import { useLocalization } from "../../i18n/useLocalization";
import { ARTICLES_RESOURCE } from "../../services/api/contentResources";
import { getArticleStyle } from "../../theme/articleStyles";
import type { PhaseProps } from "../journey/phaseAppearance";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import LinkRow from "../ui/LinkRow";
import SectionHeader from "../ui/SectionHeader";

const TIP_PHASE_KINDS = new Set<FlightPhaseKind>(["upcoming", "check_in", "awaiting_gate"]);

const ARTICLE_IDS: Record<Scope, string[]> = {
  international: ["check-in-and-security", "finding-your-gate", "duty-stamp"],
  domestic: ["check-in-and-security", "finding-your-gate"],
};

interface DepartureTipsProps extends PhaseProps {
  onOpenArticle: (articleId: string) => void;
}

/** Articles for a departure that has no gate yet, and therefore no route. */
export default function DepartureTips({
  flight,
  phase,
  onOpenArticle,
}: DepartureTipsProps): ReactElement | null {
  const { t, localize } = useLocalization();
  const articles = useSecondaryData(ARTICLES_RESOURCE)?.articles ?? [];
  const tips = ARTICLE_IDS[flight.scope].flatMap((articleId) =>
    articles.filter(({ id }) => id === articleId),
  );
  if (flight.direction === "arrival" || phase.isOnwardLeg) return null;
  if (!TIP_PHASE_KINDS.has(phase.kind) || tips.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("journey.departureTips")} />
      <Card isPadded={false}>
        {tips.map((article, index) => (
          <Fragment key={article.id}>
            {index > 0 && <Divider />}
            <LinkRow
              {...getArticleStyle(article)}
              title={localize(article.title)}
              detail={localize(article.summary)}
              onPress={() => onOpenArticle(article.id)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
