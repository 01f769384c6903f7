import { type Flight, getOperatingCarrier, type Language } from "@leylek/shared";
import type { ReactElement } from "react";

import { MESSAGES } from "@/components/public/messages";
import { AirlineLogo } from "@/components/ui/media-image";

interface CodeshareCardProps {
  flight: Flight;
  /** The number in the page's title, which the card leaves out. */
  shownNumber: string;
  language: Language;
}

export function CodeshareCard({
  flight,
  shownNumber,
  language,
}: CodeshareCardProps): ReactElement | null {
  const carriers = [getOperatingCarrier(flight), ...flight.codeshares].filter(
    ({ flightNumber }) => flightNumber !== shownNumber,
  );
  if (carriers.length === 0) return null;

  return (
    <section className="card p-4">
      <h2 className="caption">{MESSAGES[language].codeshares}</h2>
      <ul className="mt-2 grid grid-cols-[repeat(auto-fill,minmax(9rem,1fr))] gap-3">
        {carriers.map(({ flightNumber, airlineName, logoUrl }) => (
          <li key={flightNumber} className="flex items-center gap-2">
            <AirlineLogo source={logoUrl} />
            <div className="min-w-0">
              <p className="leading-tight font-extrabold">{flightNumber}</p>
              <p className="text-detail wrap-anywhere text-secondary">{airlineName}</p>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
