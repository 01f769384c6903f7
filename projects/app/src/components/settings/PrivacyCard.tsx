import EyeOff from "lucide-react-native/icons/eye-off";
import Globe from "lucide-react-native/icons/globe";
import Server from "lucide-react-native/icons/server";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { SPACING } from "../../theme/layout";
import Card from "../ui/Card";
import SettingLabel from "./SettingLabel";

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
          <SettingLabel
            {...iconProps}
            title={t(`about.${name}Title`)}
            hint={t(`about.${name}Text`)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  topic: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
});
