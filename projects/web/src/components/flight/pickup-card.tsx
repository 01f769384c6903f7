import {
  type Flight,
  formatAirportTime,
  formatMinuteRange,
  getPickupWindow,
  type Language,
} from "@leylek/shared";
import { DoorOpen } from "lucide-react";
import type { ReactElement } from "react";

import { MESSAGES } from "@/components/public/messages";
import { IconTile } from "@/components/ui/icon-tile";

interface PickupCardProps {
  flight: Flight;
  language: Language;
}

export function PickupCard({ flight, language }: PickupCardProps): ReactElement | null {
  const pickupWindow = getPickupWindow(flight);
  if (!pickupWindow) return null;

  const messages = MESSAGES[language];
  return (
    <section className="card flex gap-3 p-4">
      <IconTile icon={DoorOpen} />
      <div className="space-y-0.5">
        <h2 className="caption">{messages.pickup}</h2>
        <p className="text-title tabular-nums">
          {formatAirportTime(pickupWindow.startTime)}–{formatAirportTime(pickupWindow.endTime)}
        </p>
        <p className="text-detail text-secondary">
          {messages.formatPickupNote(formatMinuteRange(pickupWindow, language))}
        </p>
      </div>
    </section>
  );
}
