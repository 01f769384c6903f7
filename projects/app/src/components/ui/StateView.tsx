import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { getTint } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SCREEN_GUTTER, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

const ICON_CIRCLE_SIZE = 88;
const COMPACT_ICON_CIRCLE_SIZE = 56;
const MAX_TEXT_WIDTH = 310;
/** Below this window height, the large icon would push the action behind the tab bar. */
const MIN_REGULAR_HEIGHT = 700;

interface StateViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills a screen that has nothing to list. It sits at the top, clear of the keyboard. */
export default function StateView({ icon, title, message, action }: StateViewProps): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <View style={styles.frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        persistentScrollbar
        style={action && styles.textAboveButton}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
          <Icon icon={icon} size={isCompact ? "lg" : "xl"} color="accent" />
        </View>
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      </ScrollView>
      {action && <Button label={action.label} style={styles.button} onPress={action.onPress} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, flexShrink: 1 },
  // The button follows the text, and stays on screen when the text has to scroll.
  textAboveButton: { flexGrow: 0 },
  content: { alignItems: "center", gap: SPACING.sm, padding: SPACING.xl },
  compactContent: { padding: SCREEN_GUTTER },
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
  compactIconCircle: {
    width: COMPACT_ICON_CIRCLE_SIZE,
    height: COMPACT_ICON_CIRCLE_SIZE,
    marginTop: 0,
    marginBottom: 0,
  },
  text: { maxWidth: MAX_TEXT_WIDTH, textAlign: "center" },
  button: {
    alignSelf: "center",
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.xxl,
  },
}));
