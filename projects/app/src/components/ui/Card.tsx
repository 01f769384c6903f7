import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";

interface CardProps extends ViewProps {
  /** False for content that reaches the edges, such as rows or an image. */
  isPadded?: boolean;
}

export default function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
