import type { PhotoCredit } from "@leylek/shared";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useOpenLink } from "../../hooks/useOpenLink";
import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails, joinLabelParts } from "../../lib/joinText";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import TextButton from "../ui/TextButton";
import Touchable from "../ui/Touchable";

/** The caption of a photo, which expands to its author, licence and source. */
export default function PhotoCreditLine({ credit }: { credit: PhotoCredit }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const openLink = useOpenLink();
  const [isExpanded, setIsExpanded] = useState(false);
  const { author, license, licenseUrl, sourceUrl, isIllustrative } = credit;
  const captionParts = [
    isIllustrative ? t("content.illustrativePhoto") : t("content.photo"),
    t("content.credits"),
  ];

  return (
    <View style={styles.container}>
      <Touchable
        accessibilityLabel={joinLabelParts(...captionParts)}
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AppText variant="notice" color="textSecondary" style={styles.caption}>
          {joinDetails(...captionParts)}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size="sm" color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.credit}>
          <AppText variant="detail">{t("content.photoAuthor", { author })}</AppText>
          <View style={styles.links}>
            {licenseUrl === null ? (
              <AppText variant="detailStrong">{license}</AppText>
            ) : (
              <TextButton role="link" label={license} onPress={() => openLink(licenseUrl)} />
            )}
            {sourceUrl !== null && (
              <TextButton
                role="link"
                label={t("content.photoSource")}
                onPress={() => openLink(sourceUrl)}
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingHorizontal: SCREEN_GUTTER },
  toggle: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  caption: { flexShrink: 1 },
  credit: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  links: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.xl,
  },
}));
