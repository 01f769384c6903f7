import { groupSavedFlights, type SavedFlight } from "@leylek/shared";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import Card from "../ui/Card";
import SectionHeader from "../ui/SectionHeader";
import SwipeableFlightRow from "./SwipeableFlightRow";

function renderCard(savedFlight: SavedFlight): ReactElement {
  return (
    <Card key={savedFlight.flight.id} isPadded={false}>
      <SwipeableFlightRow savedFlight={savedFlight} />
    </Card>
  );
}

export default function SavedFlightList({
  savedFlights,
}: {
  savedFlights: SavedFlight[];
}): ReactElement {
  const { t } = useLocalization();
  const { upcoming, past } = groupSavedFlights(savedFlights, useNow());
  return (
    <>
      {upcoming.map(renderCard)}
      {past.length > 0 && <SectionHeader title={t("saved.past")} />}
      {past.map(renderCard)}
    </>
  );
}
