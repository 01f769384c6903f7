import { AREA_LABELS, CATEGORY_LABELS, ZONES } from "@leylek/shared";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import HeroPage from "../components/content/HeroPage";
import PageSkeleton from "../components/content/PageSkeleton";
import OpeningHoursCard from "../components/places/OpeningHoursCard";
import PlaceLocationCard from "../components/places/PlaceLocationCard";
import MissingContentView from "../components/status/MissingContentView";
import AppText from "../components/ui/AppText";
import DetailHeader from "../components/ui/DetailHeader";
import Screen from "../components/ui/Screen";
import StateView from "../components/ui/StateView";
import StatusChip from "../components/ui/StatusChip";
import { useResource } from "../hooks/useResource";
import { useLocalization } from "../i18n/useLocalization";
import { joinDetails } from "../lib/joinText";
import type { StackScreenProps } from "../navigation/types";
import { PLACES_RESOURCE } from "../services/api/contentResources";
import { PLACE_CATEGORY_STYLES } from "../theme/categoryStyles";

export default function PlaceDetailScreen({
  route,
  navigation,
}: StackScreenProps<"PlaceDetail">): ReactElement {
  const { t, localize } = useLocalization();
  const state = useResource(PLACES_RESOURCE);
  const place = state.data?.places.find(({ id }) => id === route.params.placeId);

  if (!state.data || !place) {
    const notFoundView = (
      <StateView
        icon={MapPinOff}
        title={t("places.notFoundTitle")}
        message={t("places.notFoundMessage")}
        action={{
          label: t("places.browse"),
          onPress: () => navigation.popTo("Tabs", { screen: "ShopAndDine" }),
        }}
      />
    );
    return (
      <Screen>
        <DetailHeader title={t("places.title")} />
        <MissingContentView state={state} skeleton={<PageSkeleton />} notFoundView={notFoundView} />
      </Screen>
    );
  }

  const description = localize(place.description);
  return (
    <HeroPage
      key={place.id}
      title={localize(place.name)}
      subtitle={joinDetails(
        localize(CATEGORY_LABELS[place.category]),
        localize(AREA_LABELS[ZONES[place.zone].area]),
      )}
      photos={place.photos}
      photoCredits={state.data.photoCredits}
      categoryStyle={PLACE_CATEGORY_STYLES[place.category]}
      isOffline={state.isOffline}
    >
      {place.dutyFree && (
        <View style={styles.badge}>
          <StatusChip label={t("places.dutyFree")} tone="info" hasDot={false} />
        </View>
      )}
      {description !== "" && <AppText>{description}</AppText>}
      <OpeningHoursCard place={place} />
      <PlaceLocationCard place={place} />
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "flex-start" },
});
