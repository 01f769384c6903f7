import type { Language } from "@leylek/shared";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import EnableAlertsBanner from "../components/alerts/EnableAlertsBanner";
import NotificationSettingsCard from "../components/settings/NotificationSettingsCard";
import SettingLabel from "../components/settings/SettingLabel";
import Card from "../components/ui/Card";
import DetailHeader from "../components/ui/DetailHeader";
import Icon from "../components/ui/Icon";
import Screen from "../components/ui/Screen";
import SectionHeader from "../components/ui/SectionHeader";
import SegmentedControl from "../components/ui/SegmentedControl";
import type { SelectionOption } from "../components/ui/selection";
import Touchable from "../components/ui/Touchable";
import { useSettings } from "../context/SettingsContext";
import { useSettingsChange } from "../hooks/useSettingsChange";
import { useLocalization } from "../i18n/useLocalization";
import type { StackScreenProps } from "../navigation/types";
import { SCREEN_GUTTER, SPACING } from "../theme/layout";

// Each language has its own name, so that it can be found from the other one.
const LANGUAGE_OPTIONS: SelectionOption<Language>[] = [
  { value: "en", label: "English" },
  { value: "tr", label: "Türkçe" },
];

export default function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactElement {
  const { t } = useLocalization();
  const { settings } = useSettings();
  const changeSettings = useSettingsChange();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  return (
    <Screen>
      <DetailHeader title={t("settings.title")} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <SectionHeader title={t("settings.language")} />
        <SegmentedControl
          options={LANGUAGE_OPTIONS}
          selectedValue={settings.language}
          onSelect={(language) => changeSettings({ language })}
        />
        <View style={styles.section}>
          <SectionHeader title={t("settings.alerts")} />
          {settings.pushEnabled && <EnableAlertsBanner style={styles.banner} />}
          <NotificationSettingsCard settings={settings} onChange={changeSettings} />
        </View>
        <Card isPadded={false} style={styles.section}>
          <Touchable
            accessibilityLabel={t("about.title")}
            style={styles.link}
            onPress={() => navigation.navigate("About")}
          >
            <SettingLabel
              icon={Info}
              hue="slate"
              title={t("about.title")}
              hint={t("settings.aboutHint")}
            />
            <Icon icon={ChevronRight} color="textSecondary" />
          </Touchable>
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
  section: { marginTop: SPACING.lg },
  banner: { marginBottom: SPACING.sm },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
