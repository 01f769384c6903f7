import { ARTICLE_SECTION_LABELS, type ArticleSection, INFO_SECTIONS } from "@leylek/shared";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { ARTICLE_SECTION_STYLES } from "../../theme/categoryStyles";
import IconRowContent from "../content/IconRowContent";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import Touchable from "../ui/Touchable";

interface InfoSectionListProps {
  onOpenSection: (section: ArticleSection) => void;
}

export default function InfoSectionList({ onOpenSection }: InfoSectionListProps): ReactElement {
  const { t, localize } = useLocalization();
  return (
    <Card isPadded={false}>
      {INFO_SECTIONS.map((section, index) => {
        const title = localize(ARTICLE_SECTION_LABELS[section]);
        const summary = t(`infoSummaries.${section}`);
        return (
          <Fragment key={section}>
            {index > 0 && <Divider />}
            <Touchable
              accessibilityLabel={joinLabelParts(title, summary)}
              onPress={() => onOpenSection(section)}
            >
              <IconRowContent
                {...ARTICLE_SECTION_STYLES[section]}
                title={title}
                detail={summary}
                trailingIcon={ChevronRight}
              />
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}
