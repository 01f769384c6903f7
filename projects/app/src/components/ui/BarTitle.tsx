import type { ReactElement } from "react";
import type { TextProps } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import AppText from "./AppText";

/** The one-line title beside Back. In large text it grows less than a heading, so that it fits. */
export default function BarTitle(textProps: TextProps): ReactElement {
  const variant = useLayoutMode() === "stacked" ? "barTitle" : "heading";
  return <AppText variant={variant} numberOfLines={1} {...textProps} />;
}
