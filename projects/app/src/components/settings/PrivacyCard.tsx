import EyeOff from "lucide-react-native/icons/eye-off";
import Globe from "lucide-react-native/icons/globe";
import Server from "lucide-react-native/icons/server";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";

const TOPICS = [
  { name: "phone", icon: Smartphone, hue: "blue" },
  { name: "server", icon: Server, hue: "purple" },
  { name: "others", icon: Globe, hue: "orange" },
  { name: "tracking", icon: EyeOff, hue: "green" },
] as const;

export default function PrivacyCard(): ReactElement {
  const { t } = useLocalization();
  return (
    <Card style={styles.card}>
      {TOPICS.map(({ name, ...iconProps }) => (
        <View key={name} accessible style={styles.topic}>
          <View style={styles.heading}>
            <IconTile {...iconProps} />
            <AppText variant="bodyStrong" style={styles.title}>
              {t(`about.${name}Title`)}
            </AppText>
          </View>
          <AppText variant="bodyMedium" color="textSecondary">
            {t(`about.${name}Text`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  topic: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
