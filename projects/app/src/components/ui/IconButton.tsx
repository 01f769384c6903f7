import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS } from "../../theme/layout";
import Icon from "./Icon";
import Touchable from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
}

export default function IconButton({
  icon,
  accessibilityLabel,
  onPress,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} style={styles.button} onPress={onPress}>
      <Icon icon={icon} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
