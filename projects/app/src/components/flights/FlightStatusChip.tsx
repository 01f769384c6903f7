import { type Flight, formatFlightStatus, getDisplayStatus, STATUS_TONES } from "@leylek/shared";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import StatusChip from "../ui/StatusChip";

export default function FlightStatusChip({ flight }: { flight: Flight }): ReactElement {
  const now = useNow();
  const { language } = useLocalization();
  return (
    <StatusChip
      label={formatFlightStatus(flight, now, language)}
      tone={STATUS_TONES[getDisplayStatus(flight, now)]}
    />
  );
}
