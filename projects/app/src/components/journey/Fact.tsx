import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";

/** The height of the large gate badge, so that the values in a row share one centre line. */
const VALUE_HEIGHT = 48;
/** Breaks "Not yet announced" into two lines, so that three facts fit in a row. */
const PLACEHOLDER_WIDTH = 88;

interface FactProps {
  caption: string;
  /** Aligns the fact with the right edge of its row. */
  isTrailing?: boolean;
  /** The value. Null reads "Not yet announced". */
  children: ReactNode;
}

export default function Fact({ caption, isTrailing = false, children }: FactProps): ReactElement {
  const { t } = useLocalization();
  const layoutMode = useLayoutMode();
  const isRightAligned = isTrailing && layoutMode !== "stacked";
  return (
    <View accessible style={[styles.fact, isRightAligned && styles.rightAlignedFact]}>
      <Caption>{caption}</Caption>
      <View style={styles.value}>
        {children ?? (
          <AppText
            variant="detail"
            color="textSecondary"
            style={[
              layoutMode === "regular" && styles.placeholder,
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
  fact: { maxWidth: "100%", gap: SPACING.xs },
  rightAlignedFact: { alignItems: "flex-end" },
  value: { minHeight: VALUE_HEIGHT, flexDirection: "row", alignItems: "center" },
  placeholder: { maxWidth: PLACEHOLDER_WIDTH },
  rightAlignedText: { textAlign: "right" },
});
