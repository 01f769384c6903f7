import { type Ad, AD_CREATIVE_SIZE, getAdState, type Language } from "@leylek/shared";
import { millisecondsInHour } from "date-fns/constants";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { useNow } from "../../context/NowContext";
import { useOpenLink } from "../../hooks/useOpenLink";
import { useResource } from "../../hooks/useResource";
import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { ADS_RESOURCE } from "../../services/api/contentResources";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";
import Card from "../ui/Card";
import RemoteImage from "../ui/RemoteImage";
import Touchable from "../ui/Touchable";

/** The phone chooses, so the request says nothing about the traveller. Ads rotate by the hour. */
function selectAd(ads: Ad[], language: Language, now: Date): Ad | undefined {
  const runningAds = ads.filter(
    (ad) => ad.language === language && getAdState(ad, now) === "running",
  );
  if (runningAds.length === 0) return undefined;
  return runningAds[Math.floor(now.getTime() / millisecondsInHour) % runningAds.length];
}

/** Renders nothing when no ad runs, or when the list or the creative fails to load. */
export default function AdBanner(): ReactElement | null {
  const { t, language } = useLocalization();
  const openLink = useOpenLink();
  const { data, isOffline } = useResource(ADS_RESOURCE);
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>(null);
  const ad = selectAd(data?.ads ?? [], language, useNow());
  if (!ad || isOffline || ad.imageUrl === failedImageUrl) return null;

  return (
    <Touchable
      role="link"
      accessibilityLabel={joinLabelParts(t("content.advertisement"), ad.altText)}
      style={styles.banner}
      onPress={() => openLink(ad.linkUrl)}
    >
      <Caption>{t("content.advertisement")}</Caption>
      <Card isPadded={false} style={styles.creative}>
        <RemoteImage
          url={ad.imageUrl}
          placeholder={
            <AppText variant="control" numberOfLines={2} style={styles.altText}>
              {ad.altText}
            </AppText>
          }
          onFailure={setFailedImageUrl}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.xs, marginTop: SPACING.sm },
  creative: {
    aspectRatio: AD_CREATIVE_SIZE.width / AD_CREATIVE_SIZE.height,
    justifyContent: "center",
  },
  altText: { paddingHorizontal: SPACING.lg },
});
