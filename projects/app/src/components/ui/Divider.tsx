import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";

export default function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
