import { findSavedFlight, groupSavedFlights, type SavedFlight } from "@leylek/shared";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { type SavedConnection, useConnections } from "../../hooks/useConnections";
import { useLocalization } from "../../i18n/useLocalization";
import ConnectionCard from "../connection/ConnectionCard";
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
  const { confirmed, declined, unanswered, saveAnswer } = useConnections();
  const legs = confirmed.flatMap(({ arrival, departure }) => [arrival, departure]);
  const otherFlights = savedFlights.filter(({ flight }) => !findSavedFlight(legs, flight.id));
  const { upcoming, past } = groupSavedFlights(otherFlights, useNow());
  const [nextQuestion] = unanswered;

  function renderConnection(connection: SavedConnection): ReactElement {
    return <ConnectionCard key={connection.id} connection={connection} onAnswer={saveAnswer} />;
  }

  return (
    <>
      {confirmed.map(renderConnection)}
      {nextQuestion && renderConnection(nextQuestion)}
      {upcoming.map(renderCard)}
      {declined.map(renderConnection)}
      {past.length > 0 && <SectionHeader title={t("saved.past")} />}
      {past.map(renderCard)}
    </>
  );
}
