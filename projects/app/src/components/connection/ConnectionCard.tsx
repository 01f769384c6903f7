import {
  assessConnection,
  type ConnectionAnswer,
  formatDuration,
  isCancelledOrDiverted,
  isConnectionConfirmed,
} from "@leylek/shared";
import Landmark from "lucide-react-native/icons/landmark";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import { type ReactElement, useState } from "react";

import { useNow } from "../../context/NowContext";
import type { ConnectionsState, SavedConnection } from "../../hooks/useConnections";
import { useLocalization } from "../../i18n/useLocalization";
import { useAppNavigation, useOpenFlight } from "../../navigation/useAppNavigation";
import SwipeableFlightRow from "../saved/SwipeableFlightRow";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import LinkRow from "../ui/LinkRow";
import ConnectionAnswerRow from "./ConnectionAnswerRow";
import ConnectionQuestion from "./ConnectionQuestion";
import ConnectionSummary from "./ConnectionSummary";

interface ConnectionCardProps {
  connection: SavedConnection;
  onAnswer: ConnectionsState["saveAnswer"];
}

/** A confirmed connection holds the rows of its two flights. The others leave them in the list. */
export default function ConnectionCard({
  connection,
  onAnswer,
}: ConnectionCardProps): ReactElement {
  const { t, language, localize } = useLocalization();
  const navigation = useAppNavigation();
  const openFlight = useOpenFlight();
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const { id, arrival, departure, answer } = connection;

  function handleAnswer(nextAnswer: ConnectionAnswer): void {
    void onAnswer(id, nextAnswer).then(() => setIsEditing(false));
  }

  function renderCheck(): ReactElement {
    const assessment = assessConnection(arrival, departure, now);
    const { verdict, cityMinutes } = assessment;
    const hasLaterFlightsLink =
      verdict === "insufficient" && !isCancelledOrDiverted(arrival.flight);
    return (
      <>
        <ConnectionSummary connection={connection} assessment={assessment} />
        <Divider />
        {hasLaterFlightsLink && (
          <>
            <LinkRow
              icon={PlaneTakeoff}
              hue="blue"
              title={t("journey.laterFlights", { city: localize(departure.flight.cityName) })}
              detail={t("connection.laterFlightsDetail")}
              onPress={() => openFlight(departure.flight.id, departure.savedNumber)}
            />
            <Divider />
          </>
        )}
        {cityMinutes !== null && (
          <>
            <LinkRow
              icon={Landmark}
              hue="purple"
              title={
                answer === "one_booking"
                  ? t("connection.cityTime", { duration: formatDuration(cityMinutes, language) })
                  : t("connection.longLayover")
              }
              detail={t("connection.layoverTips")}
              onPress={() => navigation.navigate("CityGuide", { sectionId: "layover_tips" })}
            />
            <Divider />
          </>
        )}
        <SwipeableFlightRow savedFlight={arrival} />
        <Divider />
        <SwipeableFlightRow savedFlight={departure} />
        <Divider />
      </>
    );
  }

  return (
    <Card isPadded={false}>
      {isConnectionConfirmed(connection) && renderCheck()}
      {answer === null || isEditing ? (
        <ConnectionQuestion connection={connection} onAnswer={handleAnswer} />
      ) : (
        <ConnectionAnswerRow
          connection={connection}
          answer={answer}
          onChange={() => setIsEditing(true)}
        />
      )}
    </Card>
  );
}
