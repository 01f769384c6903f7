import { Image } from "expo-image";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import appIcon from "../../assets/icon.png";
import CreditsCard from "../components/settings/CreditsCard";
import PrivacyCard from "../components/settings/PrivacyCard";
import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import DetailHeader from "../components/ui/DetailHeader";
import Screen from "../components/ui/Screen";
import SectionHeader from "../components/ui/SectionHeader";
import { useServices } from "../context/ServicesContext";
import { useOpenLink } from "../hooks/useOpenLink";
import { useLocalization } from "../i18n/useLocalization";
import { APP_NAME, APP_VERSION } from "../lib/appVersion";
import { RADIUS, SCREEN_GUTTER, SPACING } from "../theme/layout";

const APP_ICON_SIZE = 60;

export default function AboutScreen(): ReactElement {
  const { t, language } = useLocalization();
  const { webUrl } = useServices();
  const openLink = useOpenLink();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  return (
    <Screen>
      <DetailHeader title={t("about.title")} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Card>
          <View style={styles.identity}>
            <Image source={appIcon} style={styles.icon} />
            <View>
              <AppText variant="title" color="accent">
                {APP_NAME}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {t("about.version", { version: APP_VERSION })}
              </AppText>
            </View>
          </View>
          <AppText variant="bodyMedium">{t("about.independence")}</AppText>
        </Card>
        <View>
          <SectionHeader title={t("about.privacy")} />
          <PrivacyCard />
        </View>
        <Button
          role="link"
          label={t("about.privacyPolicy")}
          icon={ExternalLink}
          variant="secondary"
          onPress={() => openLink(`${webUrl}/${language}/privacy`)}
        />
        <View>
          <SectionHeader title={t("about.credits")} />
          <CreditsCard />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
  identity: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  icon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE, borderRadius: RADIUS.button },
});
