import { type Flight, isFlightInScope } from "@leylek/shared";
import PlaneOff from "lucide-react-native/icons/plane-off";
import { type ReactElement, useMemo, useState } from "react";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { buildSchedule, DAY_SELECTORS } from "../../lib/flightListItems";
import StateView from "../ui/StateView";
import EarlierFlightsToggle from "./EarlierFlightsToggle";
import type { FlightFilters } from "./flightFilters";
import FlightItemList from "./FlightItemList";

interface FlightScheduleProps {
  /** The flights of one direction. */
  flights: Flight[];
  filters: FlightFilters;
  /** The calendar date of `filters.day`. */
  date: string;
  isFirstLoad: boolean;
  onRefresh: () => Promise<unknown>;
  onOpenFlight: (flightId: string, flightNumber: string) => void;
}

export default function FlightSchedule({
  flights,
  filters,
  date,
  isFirstLoad,
  onRefresh,
  onOpenFlight,
}: FlightScheduleProps): ReactElement {
  const { t } = useLocalization();
  const now = useNow();
  const [isShowingLateOnly, setIsShowingLateOnly] = useState(false);

  const { items, initialIndex, lateFlightCount } = useMemo(() => {
    const scopeFlights = flights.filter((flight) => isFlightInScope(flight, filters.scope));
    return buildSchedule(
      DAY_SELECTORS[filters.day](scopeFlights, now),
      date,
      now,
      isShowingLateOnly,
    );
  }, [flights, filters, date, now, isShowingLateOnly]);

  if (items.length === 0 && !isShowingLateOnly) {
    return (
      <StateView
        icon={PlaneOff}
        title={t("flightList.emptyTitle")}
        message={t("flightList.emptyMessage")}
        action={{ label: t("flightList.refresh"), onPress: () => void onRefresh() }}
      />
    );
  }

  return (
    <>
      {(lateFlightCount > 0 || isShowingLateOnly) && (
        <EarlierFlightsToggle
          lateFlightCount={lateFlightCount}
          isShowingLateOnly={isShowingLateOnly}
          onToggle={() => setIsShowingLateOnly(!isShowingLateOnly)}
        />
      )}
      <FlightItemList
        key={String(isShowingLateOnly)}
        items={items}
        initialIndex={initialIndex}
        isStaggered={isFirstLoad && !isShowingLateOnly}
        onRefresh={onRefresh}
        onOpenFlight={onOpenFlight}
      />
    </>
  );
}
