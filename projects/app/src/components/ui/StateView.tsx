import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { getTint } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

const ICON_CIRCLE_SIZE = 88;

interface StateViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills a screen that has nothing to list. It sits at the top, clear of the keyboard. */
export default function StateView({ icon, title, message, action }: StateViewProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <View style={styles.iconCircle}>
        <Icon icon={icon} size="xl" color="accent" />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button label={action.label} style={styles.button} onPress={action.onPress} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { alignItems: "center", gap: SPACING.sm, padding: SPACING.xl },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginTop: SPACING.xxl,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: getTint(colors.accent),
  },
  text: { textAlign: "center" },
  button: { marginTop: SPACING.md, paddingHorizontal: SPACING.xxl },
}));
