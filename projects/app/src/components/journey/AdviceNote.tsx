import type { Tone } from "@leylek/shared";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { getToneTint } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import Icon from "../ui/Icon";
import AdviceText from "./AdviceText";

interface AdviceNoteProps {
  icon: LucideIcon;
  tone?: Tone;
  children: string;
}

export default function AdviceNote({
  icon,
  tone = "neutral",
  children,
}: AdviceNoteProps): ReactElement {
  const theme = useTheme();
  const isStacked = useLayoutMode() === "stacked";
  const isNeutral = tone === "neutral";
  const backgroundColor = isNeutral ? theme.colors.surfaceVariant : getToneTint(tone, theme.name);
  return (
    <View style={[styles.note, { backgroundColor }]}>
      {!isStacked && <Icon icon={icon} size="sm" color={isNeutral ? "textPrimary" : tone} />}
      <AdviceText>{children}</AdviceText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
