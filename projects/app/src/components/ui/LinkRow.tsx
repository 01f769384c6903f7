import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";

import { joinLabelParts } from "../../lib/joinText";
import type { CategoryStyle } from "../../theme/categoryStyles";
import IconRowContent from "../content/IconRowContent";
import Touchable from "./Touchable";

interface LinkRowProps extends CategoryStyle {
  title: string;
  detail: string;
  onPress: () => void;
}

/** A row in a card that leads to another screen. */
export default function LinkRow({ onPress, ...contentProps }: LinkRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={joinLabelParts(contentProps.title, contentProps.detail)}
      onPress={onPress}
    >
      <IconRowContent {...contentProps} trailingIcon={ChevronRight} />
    </Touchable>
  );
}
