import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useChangeAnnouncement } from "../../hooks/useChangeAnnouncement";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { formatChangeNotice } from "../../lib/journeyText";
import { formatPhaseAdvice, formatPhaseTitle } from "../../lib/phaseText";
import { getToneTint } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import AdviceText from "./AdviceText";
import { PHASE_APPEARANCES, type PhaseProps } from "./phaseAppearance";

export default function PhaseHeadline({ flight, phase }: PhaseProps): ReactElement {
  const localization = useLocalization();
  const now = useNow();
  const theme = useTheme();
  const isStacked = useLayoutMode() === "stacked";
  const { icon, tone } = PHASE_APPEARANCES[phase.kind];
  const titleColor = tone === "neutral" ? "textPrimary" : tone;
  const title = formatPhaseTitle(flight, phase, now, localization);
  const message =
    formatChangeNotice(flight, phase, localization) ??
    formatPhaseAdvice(flight, phase, localization);
  useChangeAnnouncement(joinLabelParts(title, message));

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.headline, { backgroundColor: getToneTint(tone, theme.name) }]}
    >
      {!isStacked && <Icon icon={icon} size="lg" color={titleColor} />}
      <View style={styles.texts}>
        <AppText variant="heading" color={titleColor}>
          {title}
        </AppText>
        {message !== null && <AdviceText>{message}</AdviceText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
