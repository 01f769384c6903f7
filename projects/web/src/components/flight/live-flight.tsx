"use client";

import type { Language } from "@leylek/shared";
import { QueryClient, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { SearchX, WifiOff } from "lucide-react";
import { type ReactElement, useState } from "react";

import { MESSAGES } from "@/components/public/messages";
import { Button, getButtonClassName } from "@/components/ui/button";
import { StateMessage } from "@/components/ui/state-message";
import type { FlightSnapshot } from "@/lib/flight-snapshot";

import { FlightDetails } from "./flight-details";
import { FlightSkeleton } from "./flight-skeleton";

const REFRESH_INTERVAL_MS = 20_000;
const REFRESH_TIMEOUT_MS = 10_000;

interface LiveFlightProps {
  flightId: string;
  /** The shared number, which may be a codeshare. */
  flightNumber: string;
  language: Language;
  /** Null for an unknown flight. Undefined when the browser has to load the flight. */
  initialSnapshot: FlightSnapshot | null | undefined;
}

async function fetchFlightSnapshot(flightId: string): Promise<FlightSnapshot | null> {
  const path = `/api/flights/${encodeURIComponent(flightId)}`;
  const response = await fetch(path, { signal: AbortSignal.timeout(REFRESH_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${path} failed with status ${response.status}`);
  return (await response.json()) as FlightSnapshot | null;
}

function PolledFlight(props: LiveFlightProps): ReactElement {
  const { flightId, flightNumber, language, initialSnapshot } = props;
  const messages = MESSAGES[language];
  // router.refresh() would replace the page with the browser's error page when offline.
  const {
    data: snapshot,
    dataUpdatedAt,
    errorUpdatedAt,
    isError,
    isFetched,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["flight", flightId],
    queryFn: () => fetchFlightSnapshot(flightId),
    initialData: initialSnapshot,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnReconnect: true,
    networkMode: "always",
    retry: false,
  });

  if (snapshot) {
    // Time moves on with each failed refresh, so a countdown does not freeze.
    const snapshotAgeMs = Math.max(0, errorUpdatedAt - dataUpdatedAt);
    return (
      <FlightDetails
        flight={snapshot.flight}
        flightNumber={flightNumber}
        feedCheckedAt={snapshot.feedCheckedAt}
        hasRefreshFailed={isError}
        now={new Date(snapshot.loadedAtMs + snapshotAgeMs)}
        language={language}
      />
    );
  }
  if (snapshot === null) {
    return (
      <StateMessage
        icon={SearchX}
        titleTag="h1"
        title={messages.notFoundTitle}
        message={messages.notFoundMessage}
      >
        <a href="leylek://flights" className={getButtonClassName("primary")}>
          {messages.searchInApp}
        </a>
      </StateMessage>
    );
  }
  if (!isFetched) return <FlightSkeleton label={messages.loading} />;
  return (
    <StateMessage
      icon={WifiOff}
      titleTag="h1"
      title={messages.unavailableTitle}
      message={messages.unavailableMessage}
    >
      <Button variant="primary" isBusy={isFetching} onClick={() => void refetch()}>
        {messages.retry}
      </Button>
    </StateMessage>
  );
}

export function LiveFlight(props: LiveFlightProps): ReactElement {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <PolledFlight {...props} />
    </QueryClientProvider>
  );
}
