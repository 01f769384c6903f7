import { ARTICLE_SECTION_LABELS, type ArticleSection, INFO_SECTIONS } from "@leylek/shared";
import { Fragment, type ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import { ARTICLE_SECTION_STYLES } from "../../theme/categoryStyles";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import LinkRow from "../ui/LinkRow";

interface InfoSectionListProps {
  onOpenSection: (section: ArticleSection) => void;
}

export default function InfoSectionList({ onOpenSection }: InfoSectionListProps): ReactElement {
  const { t, localize } = useLocalization();
  return (
    <Card isPadded={false}>
      {INFO_SECTIONS.map((section, index) => (
        <Fragment key={section}>
          {index > 0 && <Divider />}
          <LinkRow
            {...ARTICLE_SECTION_STYLES[section]}
            title={localize(ARTICLE_SECTION_LABELS[section])}
            detail={t(`infoSummaries.${section}`)}
            onPress={() => onOpenSection(section)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
