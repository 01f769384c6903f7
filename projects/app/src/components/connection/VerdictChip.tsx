import type { DisplayVerdict, Tone } from "@leylek/shared";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import StatusChip from "../ui/StatusChip";

export const VERDICT_TONES: Record<DisplayVerdict, Tone> = {
  sufficient: "success",
  marginal: "warning",
  insufficient: "danger",
  unconfirmed: "neutral",
};

export default function VerdictChip({ verdict }: { verdict: DisplayVerdict }): ReactElement {
  const { t } = useLocalization();
  return <StatusChip label={t(`connection.${verdict}`)} tone={VERDICT_TONES[verdict]} />;
}
