import type { Language } from "@leylek/shared";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import EnableAlertsBanner from "../components/alerts/EnableAlertsBanner";
import NotificationSettingsCard from "../components/settings/NotificationSettingsCard";
import Card from "../components/ui/Card";
import DetailHeader from "../components/ui/DetailHeader";
import LinkRow from "../components/ui/LinkRow";
import Screen from "../components/ui/Screen";
import SectionHeader from "../components/ui/SectionHeader";
import SegmentedControl from "../components/ui/SegmentedControl";
import type { SelectionOption } from "../components/ui/selection";
import { useSettings } from "../context/SettingsContext";
import { useWriteErrorHandler } from "../hooks/useWriteErrorHandler";
import { useLocalization } from "../i18n/useLocalization";
import type { StackScreenProps } from "../navigation/types";
import type { Settings } from "../services/storage/settingsStore";
import { SCREEN_GUTTER, SPACING } from "../theme/layout";

// Each language has its own name, so that it can be found from the other one.
const LANGUAGE_OPTIONS: SelectionOption<Language>[] = [
  { value: "en", label: "English" },
  { value: "tr", label: "Türkçe" },
];

export default function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactElement {
  const { t } = useLocalization();
  const { settings, updateSettings } = useSettings();
  const handleWriteError = useWriteErrorHandler();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  function handleChange(changes: Partial<Settings>): void {
    updateSettings(changes).catch(handleWriteError);
  }

  return (
    <Screen>
      <DetailHeader title={t("settings.title")} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <SectionHeader title={t("settings.language")} />
        <SegmentedControl
          options={LANGUAGE_OPTIONS}
          selectedValue={settings.language}
          onSelect={(language) => handleChange({ language })}
        />
        <View style={styles.section}>
          <SectionHeader title={t("settings.alerts")} />
          <EnableAlertsBanner style={styles.banner} />
          <NotificationSettingsCard settings={settings} onChange={handleChange} />
        </View>
        <Card isPadded={false} style={styles.section}>
          <LinkRow
            icon={Info}
            hue="slate"
            title={t("about.title")}
            detail={t("settings.aboutHint")}
            onPress={() => navigation.navigate("About")}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
  section: { marginTop: SPACING.lg },
  banner: { marginBottom: SPACING.sm },
});
