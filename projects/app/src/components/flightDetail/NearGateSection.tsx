import type { Flight } from "@leylek/shared";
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
  onSeeAll?: () => void;
}

export default function NearGateSection({
  flight,
  onOpenPlace,
  onSeeAll,
}: NearGateSectionProps): ReactElement | null {
  const { t } = useLocalization();
  const nearbyPlaces = usePlacesNearGate(flight);
  if (nearbyPlaces.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("journey.nearGate")} onSeeAll={onSeeAll} />
      {nearbyPlaces.slice(0, MAX_PLACE_COUNT).map(({ place, distanceMeters }) => (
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
