import { DARK_COLORS } from "@leylek/app/src/theme/colors";
import { RADIUS, SPACING } from "@leylek/app/src/theme/layout";
import { TEXT_STYLES } from "@leylek/app/src/theme/typography";
import type { AlertMessage } from "@leylek/shared";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

interface NotificationPreviewProps extends AlertMessage {
  onPress: () => void;
}

/** Stands in for the system's notification. */
export default function NotificationPreview({
  title,
  body,
  onPress,
}: NotificationPreviewProps): ReactElement {
  return (
    <Pressable role="button" style={styles.card} onPress={onPress}>
      <Text style={[TEXT_STYLES.bodyStrong, styles.text]}>{title}</Text>
      <Text style={[TEXT_STYLES.detail, styles.text]}>{body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.controlFill,
  },
  text: { color: DARK_COLORS.textPrimary },
});
