import { formatTimeWithDate } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails } from "../../lib/joinText";
import AppText from "../ui/AppText";

/** The airport has one terminal, so every flight uses it. */
export default function FlightDetailFooter({ updatedAt }: { updatedAt: string }): ReactElement {
  const { t, language } = useLocalization();
  const time = formatTimeWithDate(updatedAt, useNow(), language);
  return (
    <AppText variant="detail" color="textSecondary" style={styles.footer}>
      {joinDetails(t("flight.mainTerminal"), t("flight.updatedAt", { time }))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { textAlign: "center" },
});
