import { formatFlightTitle, getCarrierByNumber, getFlightPath } from "@leylek/shared";
import type { Metadata } from "next";
import { cache, type ReactElement } from "react";
import * as z from "zod";

import { LiveFlight } from "@/components/flight/live-flight";
import { PublicPage } from "@/components/public/public-page";
import { loadFlightSnapshot } from "@/lib/flight-snapshot";
import { parseLanguageSegment } from "@/lib/language";
import type { SearchParams } from "@/lib/list-query";

/** After this time the page is sent without the flight, and the browser loads it. */
const INITIAL_LOAD_TIMEOUT_MS = 2000;

const querySchema = z.object({ flightNumber: z.string().catch("") });

const loadInitialSnapshot = cache((flightId: string) =>
  loadFlightSnapshot(flightId, INITIAL_LOAD_TIMEOUT_MS),
);

interface FlightPageProps {
  params: Promise<{ language: string; flightId: string }>;
  searchParams: SearchParams;
}

// A messenger keeps its link preview for good, so the metadata has no time, status or gate.
export async function generateMetadata({
  params,
  searchParams,
}: FlightPageProps): Promise<Metadata> {
  const { language, flightId } = await params;
  const { flightNumber } = querySchema.parse(await searchParams);
  const robots = { index: false };
  const flight = (await loadInitialSnapshot(flightId))?.flight;
  if (!flight) return { robots };
  const carrier = getCarrierByNumber(flight, flightNumber);
  const title = formatFlightTitle(flight, carrier.flightNumber, parseLanguageSegment(language));
  return { robots, title };
}

export default async function FlightPage({
  params,
  searchParams,
}: FlightPageProps): Promise<ReactElement> {
  const { language: languageSegment, flightId } = await params;
  const language = parseLanguageSegment(languageSegment);
  const { flightNumber } = querySchema.parse(await searchParams);

  return (
    <PublicPage language={language} path={getFlightPath(flightId, flightNumber)}>
      <LiveFlight
        flightId={flightId}
        flightNumber={flightNumber}
        language={language}
        initialSnapshot={await loadInitialSnapshot(flightId)}
      />
    </PublicPage>
  );
}
