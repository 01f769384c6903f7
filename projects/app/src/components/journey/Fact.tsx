import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";

/** The height of the large gate badge, so that the values in a row share one centre line. */
const VALUE_HEIGHT = 48;
/** Breaks "Not yet announced" into two lines, so that three facts fit in a row. */
const PLACEHOLDER_WIDTH = 88;

/** `leading` and `trailing` are the edges of a shared row. An `inline` fact is a row of its own. */
export type FactLayout = "leading" | "trailing" | "inline";

interface FactProps {
  caption: string;
  /** Replaces the caption and the value for a screen reader. */
  accessibilityLabel?: string;
  layout?: FactLayout;
  /** The value. Null reads "Not yet announced". */
  children: ReactNode;
}

export default function Fact({
  caption,
  accessibilityLabel,
  layout = "leading",
  children,
}: FactProps): ReactElement {
  const { t } = useLocalization();
  const { device } = useServices();
  const isStacked = useLayoutMode() === "stacked";
  const isRightAligned = layout === "trailing" && !isStacked;
  const isInSharedRow = layout !== "inline" && !isStacked;
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.fact,
        isRightAligned && styles.rightAlignedFact,
        layout === "inline" && styles.inlineFact,
      ]}
    >
      <Caption>{caption}</Caption>
      <View style={layout !== "inline" && styles.value}>
        {children ?? (
          <AppText
            variant="detail"
            color="textSecondary"
            style={[
              isInSharedRow && { maxWidth: PLACEHOLDER_WIDTH * device.getFontScale() },
              isRightAligned && styles.rightAlignedText,
            ]}
          >
            {t("flight.notAnnounced")}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: "100%", alignSelf: "stretch", gap: SPACING.xs },
  rightAlignedFact: { alignItems: "flex-end" },
  inlineFact: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  value: { minHeight: VALUE_HEIGHT, flexGrow: 1, flexDirection: "row", alignItems: "center" },
  rightAlignedText: { textAlign: "right" },
});
