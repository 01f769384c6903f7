import { type Flight, getLocalizedText, type Language } from "@leylek/shared";
import { Plane } from "lucide-react";
import type { ReactElement } from "react";

import { MESSAGES } from "@/components/public/messages";

interface FlightRouteProps {
  flight: Flight;
  language: Language;
}

export function FlightRoute({ flight, language }: FlightRouteProps): ReactElement {
  const home = { code: "IST", city: MESSAGES[language].istanbul };
  const remote = { code: flight.airportCode, city: getLocalizedText(flight.cityName, language) };
  const [origin, destination] = flight.direction === "departure" ? [home, remote] : [remote, home];

  return (
    <div>
      <p className="flex items-center gap-3 text-title">
        {origin.code}
        <span className="flex-1 border-t-2 border-dashed" />
        <Plane size={20} className="-mx-1 rotate-45 text-accent" />
        <span className="flex-1 border-t-2 border-dashed" />
        {destination.code}
      </p>
      <p className="flex justify-between gap-4 text-detail font-medium text-secondary">
        <span className="truncate">{origin.city}</span>
        <span className="truncate">{destination.city}</span>
      </p>
    </div>
  );
}
