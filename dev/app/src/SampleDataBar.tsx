import { DARK_COLORS } from "@leylek/app/src/theme/colors";
import { SCREEN_GUTTER, SPACING } from "@leylek/app/src/theme/layout";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { runGateChange, type ScriptedAlert } from "./gateChangeScript";
import NotificationPreview from "./NotificationPreview";
import { pushStandIns } from "./pushStandIns";

const { pushGateway } = pushStandIns;

/**
 * Marks every screen, so that nobody takes a simulated flight for a real one, and triggers a gate
 * change for a saved flight.
 */
export default function SampleDataBar({ topInset }: { topInset: number }): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [alert, setAlert] = useState<ScriptedAlert | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleChangeGate(): Promise<void> {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      const nextAlert = await runGateChange(pushGateway.listTags());
      setAlert(nextAlert);
      pushGateway.emitNotification({ ...nextAlert, action: "received" });
    } catch (error) {
      setErrorMessage((error as Error).message);
    }
    setIsRunning(false);
  }

  function handleOpen(openedAlert: ScriptedAlert): void {
    setAlert(null);
    pushGateway.emitNotification({ ...openedAlert, action: "opened" });
  }

  return (
    <View style={[styles.bar, { paddingTop: topInset }]}>
      <View style={styles.row}>
        <Text style={styles.label}>Sample data · Örnek veri</Text>
        <Pressable role="button" disabled={isRunning} onPress={() => void handleChangeGate()}>
          <Text style={[styles.label, styles.action]}>
            {isRunning ? "Waiting for the feed…" : "Trigger gate change"}
          </Text>
        </Pressable>
      </View>
      {isRunning && (
        <Text style={[styles.label, styles.row]}>
          A flight more than 4 h away can take 10 minutes.
        </Text>
      )}
      {errorMessage !== null && (
        <NotificationPreview
          title="No alert was sent"
          body={errorMessage}
          onPress={() => setErrorMessage(null)}
        />
      )}
      {alert && <NotificationPreview {...alert} onPress={() => handleOpen(alert)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: DARK_COLORS.surfaceVariant },
  row: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: SCREEN_GUTTER },
  label: {
    paddingVertical: SPACING.sm,
    color: DARK_COLORS.textPrimary,
    fontSize: 12,
    fontWeight: "600",
  },
  action: { color: DARK_COLORS.accent },
});
