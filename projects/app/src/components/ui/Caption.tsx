import { toUpperCaseInLanguage } from "@leylek/shared";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import type { ColorName } from "../../theme/colors";
import AppText from "./AppText";

interface CaptionProps {
  children: string;
  color?: ColorName;
}

/** A small label in capitals. textTransform would follow the phone's language, not the app's. */
export default function Caption({ children, color = "textSecondary" }: CaptionProps): ReactElement {
  const { language } = useLocalization();
  return (
    <AppText variant="caption" color={color}>
      {toUpperCaseInLanguage(children, language)}
    </AppText>
  );
}
