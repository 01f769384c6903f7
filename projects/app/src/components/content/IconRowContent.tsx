import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import type { CategoryStyle } from "../../theme/categoryStyles";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";

interface IconRowContentProps extends CategoryStyle {
  title: string;
  detail: string;
  trailingIcon?: LucideIcon;
}

/** The layout of a row in a card. */
export default function IconRowContent({
  icon,
  hue,
  title,
  detail,
  trailingIcon,
}: IconRowContentProps): ReactElement {
  const layoutMode = useLayoutMode();
  return (
    <View style={styles.row}>
      {layoutMode !== "stacked" && <IconTile icon={icon} hue={hue} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {trailingIcon && <Icon icon={trailingIcon} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
