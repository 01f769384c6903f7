import { type SavedFlight, selectHomeFlights } from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { useOpenFlight } from "../../navigation/useAppNavigation";
import NextFlightCard from "../journey/NextFlightCard";
import SavedFlightRow from "../saved/SavedFlightRow";
import Card from "../ui/Card";
import TextButton from "../ui/TextButton";
import EmptyFlightsCard from "./EmptyFlightsCard";

interface HomeFlightsProps {
  savedFlights: SavedFlight[];
  onFindFlight: () => void;
  onSeeAll: () => void;
}

export default function HomeFlights({
  savedFlights,
  onFindFlight,
  onSeeAll,
}: HomeFlightsProps): ReactElement {
  const { t } = useLocalization();
  const openFlight = useOpenFlight();
  const homeFlights = selectHomeFlights(savedFlights, useNow());
  const [firstFlight, ...otherFlights] = homeFlights;

  return (
    <>
      {firstFlight ? (
        <NextFlightCard
          copy={firstFlight}
          flightNumber={firstFlight.savedNumber}
          onPress={openFlight}
        />
      ) : (
        <EmptyFlightsCard onPress={onFindFlight} />
      )}
      {otherFlights.map((savedFlight) => (
        <Card key={savedFlight.flight.id} isPadded={false}>
          <SavedFlightRow savedFlight={savedFlight} onPress={openFlight} />
        </Card>
      ))}
      {savedFlights.length > homeFlights.length && (
        <View style={styles.link}>
          <TextButton
            label={t("homeFlights.seeAll", { flightCount: savedFlights.length })}
            onPress={onSeeAll}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: "center" },
});
