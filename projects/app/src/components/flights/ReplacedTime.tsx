import { type Flight, formatAirportTime, getTimeDisplay } from "@leylek/shared";
import type { ReactElement } from "react";

import AppText from "../ui/AppText";

/** The struck-out scheduled time of a retimed flight. */
export default function ReplacedTime({ flight }: { flight: Flight }): ReactElement | null {
  if (!getTimeDisplay(flight).isRetimed) return null;
  return (
    <AppText variant="detail" color="textSecondary" isTabular isStruckOut>
      {formatAirportTime(flight.scheduledTime)}
    </AppText>
  );
}
