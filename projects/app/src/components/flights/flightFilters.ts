import type { Direction, ScopeFilter } from "@leylek/shared";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import type { ComponentRef, Ref } from "react";
import type { TextInput } from "react-native";

import type { SearchFilters } from "../../hooks/useFlightSearch";
import { useLocalization } from "../../i18n/useLocalization";
import type { FlightDay } from "../../lib/flightListItems";
import type { SelectionProps } from "../ui/selection";

export interface FlightFilters {
  direction: Direction;
  day: FlightDay;
  scope: ScopeFilter;
}

export interface FlightsHeaderProps {
  /** The active filters. Only a search can leave the direction or the day null. */
  selection: SearchFilters & { scope: ScopeFilter };
  query: string;
  searchFieldRef: Ref<ComponentRef<typeof TextInput>>;
  onChangeFilters: (changes: Partial<FlightFilters>) => void;
  onChangeQuery: (query: string) => void;
}

type FilterControls = { [Name in keyof FlightFilters]: SelectionProps<FlightFilters[Name]> };

/** Returns the props of each filter's control. */
export function useFilterControls(
  selection: FlightsHeaderProps["selection"],
  onChangeFilters: FlightsHeaderProps["onChangeFilters"],
): FilterControls {
  const { t } = useLocalization();
  return {
    direction: {
      options: [
        { value: "departure", label: t("flightList.departure"), icon: PlaneTakeoff },
        { value: "arrival", label: t("flightList.arrival"), icon: PlaneLanding },
      ],
      selectedValue: selection.direction,
      onSelect: (direction) => onChangeFilters({ direction }),
    },
    day: {
      options: [
        { value: "today", label: t("common.today") },
        { value: "tomorrow", label: t("common.tomorrow") },
      ],
      selectedValue: selection.day,
      onSelect: (day) => onChangeFilters({ day }),
    },
    scope: {
      options: [
        { value: "all", label: t("common.all") },
        { value: "international", label: t("flightList.international") },
        { value: "domestic", label: t("flightList.domestic") },
      ],
      selectedValue: selection.scope,
      onSelect: (scope) => onChangeFilters({ scope }),
    },
  };
}
