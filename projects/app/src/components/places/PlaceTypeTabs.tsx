import { PLACE_TYPE_LABELS, placeTypeSchema } from "@leylek/shared";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import SegmentedControl from "../ui/SegmentedControl";
import type { PlaceFilterProps } from "./placeFilters";

export default function PlaceTypeTabs({
  filters,
  onChangeFilters,
}: Pick<PlaceFilterProps, "filters" | "onChangeFilters">): ReactElement {
  const { localize } = useLocalization();
  return (
    <SegmentedControl
      options={placeTypeSchema.options.map((value) => ({
        value,
        label: localize(PLACE_TYPE_LABELS[value]),
      }))}
      selectedValue={filters.type}
      onSelect={(type) => onChangeFilters({ type, category: null })}
    />
  );
}
