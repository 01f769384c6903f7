import type { ReactElement } from "react";
import type { TextProps } from "react-native";

import AppText from "./AppText";

/** The one-line title beside Back. In large text it grows less than a heading, so that it fits. */
export default function BarTitle(textProps: TextProps): ReactElement {
  return <AppText variant="barTitle" numberOfLines={1} {...textProps} />;
}
