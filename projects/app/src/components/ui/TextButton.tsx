import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../theme/colors";
import AppText from "./AppText";
import Touchable from "./Touchable";

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  onPress: () => void;
}

export default function TextButton({
  label,
  accessibilityLabel = label,
  color = "accent",
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} style={styles.button} onPress={onPress}>
      <AppText variant="detailStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center" },
});
