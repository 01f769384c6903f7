import type { Flight, PlaceType } from "@leylek/shared";
import type { ReactElement } from "react";

import { usePlacesNearGate } from "../../hooks/usePlacesNearGate";
import { useLocalization } from "../../i18n/useLocalization";
import PlaceRow from "../places/PlaceRow";
import SectionHeader from "../ui/SectionHeader";

const MAX_PLACE_COUNT = 3;

interface NearGateSectionProps {
  flight: Flight;
  onOpenPlace: (placeId: string) => void;
  /** Shop & Dine has its filter for saved flights only. */
  onSeeAll?: (placeType: PlaceType) => void;
}

/** The first type wins a tie. Undefined when `types` is empty. */
function findMajorityType(types: PlaceType[]): PlaceType | undefined {
  return types.find((type) => types.filter((other) => other === type).length >= types.length / 2);
}

export default function NearGateSection({
  flight,
  onOpenPlace,
  onSeeAll,
}: NearGateSectionProps): ReactElement | null {
  const { t } = useLocalization();
  const nearbyPlaces = usePlacesNearGate(flight).slice(0, MAX_PLACE_COUNT);
  const placeType = findMajorityType(nearbyPlaces.map(({ place }) => place.type));
  if (placeType === undefined) return null;

  return (
    <>
      <SectionHeader
        title={t("journey.nearGate")}
        onSeeAll={onSeeAll && (() => onSeeAll(placeType))}
      />
      {nearbyPlaces.map(({ place, distanceMeters }) => (
        <PlaceRow
          key={place.id}
          place={place}
          distanceMeters={distanceMeters}
          onPress={onOpenPlace}
        />
      ))}
    </>
  );
}
