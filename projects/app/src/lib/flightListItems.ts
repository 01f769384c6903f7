import {
  type CodeshareRef,
  type Direction,
  type Flight,
  type FlightSearchResult,
  isFlightLate,
  isFlightPending,
  selectTodayFlights,
  selectTomorrowFlights,
} from "@leylek/shared";

const ISO_DATE_LENGTH = 10;

export const DAY_SELECTORS = { today: selectTodayFlights, tomorrow: selectTomorrowFlights };

export type FlightDay = keyof typeof DAY_SELECTORS;

export type FlightListItem = { key: string; hasNowMarker?: boolean } & (
  | { type: "header"; time: string; direction?: Direction }
  | { type: "flight"; flight: Flight; codeshare: CodeshareRef | null }
);

interface Schedule {
  items: FlightListItem[];
  /** The index at which the list opens. */
  initialIndex: number;
  /** The number of late, pending flights that are scheduled before now. */
  lateFlightCount: number;
}

// API times carry +03:00, so they begin with the Istanbul date.
function getScheduledDate(flight: Flight): string {
  return flight.scheduledTime.slice(0, ISO_DATE_LENGTH);
}

function insertDateHeaders(flights: Flight[], listDate: string): FlightListItem[] {
  const items: FlightListItem[] = [];
  let previousDate = listDate;
  for (const flight of flights) {
    const date = getScheduledDate(flight);
    if (date !== previousDate)
      items.push({ type: "header", key: date, time: flight.scheduledTime });
    previousDate = date;
    items.push({ type: "flight", key: flight.id, flight, codeshare: null });
  }
  return items;
}

/**
 * Lays out `flights`, which are in scheduled order, with a header wherever the date changes from
 * `listDate` or from the row above.
 * `isLateOnly` keeps only the late, pending ones of the flights scheduled before now.
 */
export function buildSchedule(
  flights: Flight[],
  listDate: string,
  now: Date,
  isLateOnly: boolean,
): Schedule {
  const earlierFlights = flights.filter(
    (flight) => Date.parse(flight.scheduledTime) < now.getTime(),
  );
  const upcomingFlights = flights.slice(earlierFlights.length);
  const lateFlights = earlierFlights.filter(
    (flight) => isFlightPending(flight, now) && isFlightLate(flight),
  );
  const listedFlights = isLateOnly ? [...lateFlights, ...upcomingFlights] : flights;

  const items = insertDateHeaders(listedFlights, listDate);
  const lastEarlierFlight = listedFlights[listedFlights.length - upcomingFlights.length - 1];
  const lastEarlierIndex = items.findIndex((item) => item.key === lastEarlierFlight?.id);
  const firstUpcomingItem = items[lastEarlierIndex + 1];
  if (lastEarlierFlight && firstUpcomingItem) firstUpcomingItem.hasNowMarker = true;

  return {
    items,
    initialIndex: isLateOnly ? 0 : Math.max(lastEarlierIndex, 0),
    lateFlightCount: lateFlights.length,
  };
}

/** Lays out search results with a header wherever the direction or the date changes. */
export function buildSearchItems(results: FlightSearchResult[]): FlightListItem[] {
  const items: FlightListItem[] = [];
  let previousGroup: string | null = null;
  for (const { flight, codeshare } of results) {
    const group = flight.direction + getScheduledDate(flight);
    if (group !== previousGroup) {
      const { scheduledTime: time, direction } = flight;
      items.push({ type: "header", key: `header:${flight.id}`, time, direction });
    }
    previousGroup = group;
    items.push({ type: "flight", key: flight.id, flight, codeshare });
  }
  return items;
}
