import { CONNECTION_ANSWERS, type ConnectionAnswer, formatFlightTitle } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SavedConnection } from "../../hooks/useConnections";
import { useLocalization } from "../../i18n/useLocalization";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Button from "../ui/Button";

interface ConnectionQuestionProps {
  connection: SavedConnection;
  onAnswer: (answer: ConnectionAnswer) => void;
}

export default function ConnectionQuestion({
  connection,
  onAnswer,
}: ConnectionQuestionProps): ReactElement {
  const { t, language } = useLocalization();
  const { arrival, departure } = connection;
  const primaryAnswer = connection.answer ?? "one_booking";
  return (
    <View style={styles.container}>
      <View style={styles.question}>
        <AppText role="heading" variant="heading">
          {t("connection.question")}
        </AppText>
        <AppText variant="bodyMedium" color="textSecondary">
          {t("connection.questionDetail", {
            arrival: formatFlightTitle(arrival.flight, arrival.savedNumber, language),
            departure: formatFlightTitle(departure.flight, departure.savedNumber, language),
          })}
        </AppText>
      </View>
      <View style={styles.answers}>
        {CONNECTION_ANSWERS.map((answer) => (
          <Button
            key={answer}
            label={t(`connection.${answer}`)}
            variant={answer === primaryAnswer ? "primary" : "secondary"}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, padding: SPACING.lg },
  question: { gap: SPACING.xs },
  answers: { gap: SPACING.sm },
});
