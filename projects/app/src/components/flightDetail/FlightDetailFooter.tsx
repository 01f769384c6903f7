import { formatTimeWithDate } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails } from "../../lib/joinText";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";

/** The airport has one terminal, so every flight uses it. */
export default function FlightDetailFooter({ updatedAt }: { updatedAt: string }): ReactElement {
  const { t, language } = useLocalization();
  const time = formatTimeWithDate(updatedAt, useNow(), language);
  return (
    <View style={styles.footer}>
      <AppText variant="detailStrong" color="textSecondary" style={styles.text}>
        {joinDetails(t("flight.mainTerminal"), t("flight.updatedAt", { time }))}
      </AppText>
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        {t("journey.estimateNotice")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  text: { textAlign: "center" },
});
