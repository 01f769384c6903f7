import type { NearbyPlace, Place } from "@leylek/shared";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useScrollReset } from "../../hooks/useScrollReset";
import { SCREEN_GUTTER, SPACING } from "../../theme/layout";
import ListCell from "../ui/ListCell";
import StaggeredEntry from "../ui/StaggeredEntry";
import PlaceRow from "./PlaceRow";

interface PlaceListProps {
  places: Place[];
  /** The search text that `places` match. */
  query: string;
  /** Gives the rows their distance from the gate. */
  nearbyPlaces?: NearbyPlace[];
  /** Fades the first rows in one after another. */
  isStaggered: boolean;
  onRefresh: () => Promise<unknown>;
  onOpenPlace: (placeId: string) => void;
}

export default function PlaceList({
  places,
  query,
  nearbyPlaces,
  isStaggered,
  onRefresh,
  onOpenPlace,
}: PlaceListProps): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollResetProps = useScrollReset<Place>(query);
  return (
    <FlashList
      {...scrollResetProps}
      data={places}
      renderItem={({ item: place, index }) => (
        <StaggeredEntry order={isStaggered ? index : null}>
          <View style={styles.row}>
            <PlaceRow
              place={place}
              distanceMeters={
                nearbyPlaces?.find((nearby) => nearby.place === place)?.distanceMeters
              }
              onPress={onOpenPlace}
            />
          </View>
        </StaggeredEntry>
      )}
      CellRendererComponent={ListCell}
      keyExtractor={(place) => place.id}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
  row: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
});
