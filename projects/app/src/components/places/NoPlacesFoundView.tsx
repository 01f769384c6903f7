import { filterPlaces, type Place, PLACE_TYPE_LABELS } from "@leylek/shared";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import StateView from "../ui/StateView";
import type { PlaceFilters } from "./placeFilters";

interface NoPlacesFoundViewProps {
  /** All places, unfiltered. */
  places: Place[];
  filters: PlaceFilters;
  /** Clears every chip and keeps only the given tab and search text. */
  onResetFilters: (keptFilters: Pick<PlaceFilters, "type" | "query">) => void;
}

/** Offers the smallest change of filters that gives results. */
export default function NoPlacesFoundView({
  places,
  filters: { type, query },
  onResetFilters,
}: NoPlacesFoundViewProps): ReactElement {
  const { t, localize } = useLocalization();
  const nameMatches = filterPlaces(places, { query }, useNow());
  const match = nameMatches.find((place) => place.type === type) ?? nameMatches[0];
  const otherTypeLabel = match && match.type !== type && localize(PLACE_TYPE_LABELS[match.type]);

  function handlePress(): void {
    onResetFilters(match ? { type: match.type, query } : { type, query: "" });
  }

  const [message, label] = otherTypeLabel
    ? [
        t("places.otherTypeMessage", { type: otherTypeLabel }),
        t("places.showOtherType", { type: otherTypeLabel }),
      ]
    : [t("places.noResultsMessage"), t("places.clearFilters")];
  return (
    <StateView
      icon={SearchX}
      title={t("places.noResultsTitle")}
      message={message}
      action={{ label, onPress: handlePress }}
    />
  );
}
