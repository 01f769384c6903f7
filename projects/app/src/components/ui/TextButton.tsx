import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../theme/colors";
import AppText from "./AppText";
import Touchable from "./Touchable";

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  /** `link` when `onPress` opens a web page. */
  role?: "button" | "link";
  color?: ColorName;
  onPress: () => void;
}

export default function TextButton({
  label,
  accessibilityLabel = label,
  role = "button",
  color = "accent",
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      style={styles.button}
      onPress={onPress}
    >
      <AppText variant="detailStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center" },
});
