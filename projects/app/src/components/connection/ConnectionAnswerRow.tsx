import type { ConnectionAnswer } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SavedConnection } from "../../hooks/useConnections";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import TextButton from "../ui/TextButton";

interface ConnectionAnswerRowProps {
  connection: SavedConnection;
  answer: ConnectionAnswer;
  onChange: () => void;
}

export default function ConnectionAnswerRow({
  connection: { arrival, departure },
  answer,
  onChange,
}: ConnectionAnswerRowProps): ReactElement {
  const { t } = useLocalization();
  const isStacked = useLayoutMode() === "stacked";
  const summary = t(`connectionAnswer.${answer}`, {
    arrival: arrival.savedNumber,
    departure: departure.savedNumber,
  });
  return (
    <View style={[styles.container, isStacked ? styles.column : styles.row]}>
      <AppText variant="detail" color="textSecondary" style={styles.summary}>
        {summary}
      </AppText>
      <TextButton
        label={t("connection.change")}
        accessibilityLabel={joinLabelParts(t("connection.change"), summary)}
        onPress={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  column: { paddingBottom: SPACING.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
  summary: { flexShrink: 1, paddingVertical: SPACING.sm },
});
