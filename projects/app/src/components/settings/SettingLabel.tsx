import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import type { Hue } from "../../theme/hues";
import AppText from "../ui/AppText";
import IconTile from "../ui/IconTile";

export interface SettingLabelProps {
  icon: LucideIcon;
  hue: Hue;
  title: string;
  hint: string;
}

/** The icon and text of a row. Its parent lays them out horizontally. */
export default function SettingLabel({ icon, hue, title, hint }: SettingLabelProps): ReactElement {
  const isStacked = useLayoutMode() === "stacked";
  return (
    <>
      {!isStacked && <IconTile icon={icon} hue={hue} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
