import { formatMinuteRange, getPickupWindow } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { preventLineBreaks, preventRangeBreaks } from "../../lib/joinText";
import { formatPickupWindow } from "../../lib/journeyText";
import { ARTICLE_SECTION_STYLES } from "../../theme/categoryStyles";
import { SPACING } from "../../theme/layout";
import type { PhaseProps } from "../journey/phaseAppearance";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import LinkRow from "../ui/LinkRow";

interface PickupCardProps extends PhaseProps {
  onOpenParking: () => void;
  onOpenTransport: () => void;
}

export default function PickupCard({
  flight,
  phase,
  onOpenParking,
  onOpenTransport,
}: PickupCardProps): ReactElement | null {
  const { t, language } = useLocalization();
  const pickupWindow = getPickupWindow(flight);
  if (!pickupWindow || phase.kind === "no_recent_update" || phase.onwardLeg) return null;

  const duration = formatMinuteRange(pickupWindow, language);
  return (
    <Card isPadded={false}>
      <View accessible style={styles.estimate}>
        <Caption>{t("journey.pickupTitle")}</Caption>
        <AppText variant="title" isTabular>
          {formatPickupWindow(pickupWindow)}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t(`journey.${flight.scope}Pickup`, {
            duration: preventLineBreaks(preventRangeBreaks(duration)),
          })}
        </AppText>
      </View>
      <Divider />
      <LinkRow
        {...ARTICLE_SECTION_STYLES.parking}
        title={t("journey.parkingLink")}
        detail={t("journey.parkingDetail")}
        onPress={onOpenParking}
      />
      <Divider />
      <LinkRow
        {...ARTICLE_SECTION_STYLES.transport}
        title={t("journey.transportLink")}
        detail={t("journey.transportDetail")}
        onPress={onOpenTransport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  estimate: { gap: SPACING.xs, padding: SPACING.lg },
});
