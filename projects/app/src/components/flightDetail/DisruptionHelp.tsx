import {
  type ConnectionLeg,
  findLaterFlights,
  type Flight,
  isCancelledOrDiverted,
} from "@leylek/shared";
import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useNow } from "../../context/NowContext";
import { useFlightLists } from "../../hooks/useFlightLists";
import { useLocalization } from "../../i18n/useLocalization";
import { getFlightDayName } from "../../lib/phaseText";
import { ARTICLE_SECTION_STYLES } from "../../theme/categoryStyles";
import { SPACING } from "../../theme/layout";
import FlightRow from "../flights/FlightRow";
import { FLIGHT_ROW_HEIGHT } from "../flights/FlightRowColumns";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import LinkRow from "../ui/LinkRow";
import SectionHeader from "../ui/SectionHeader";
import Skeleton from "../ui/Skeleton";
import SkeletonBlock from "../ui/SkeletonBlock";

const MAX_FLIGHT_COUNT = 5;

interface DisruptionHelpProps {
  flight: Flight;
  /** The arrival that connects to `flight`. */
  inboundLeg?: ConnectionLeg;
  onOpenFlight: (flightId: string, flightNumber: string) => void;
  onOpenRights: () => void;
}

export default function DisruptionHelp({
  flight,
  inboundLeg,
  onOpenFlight,
  onOpenRights,
}: DisruptionHelpProps): ReactElement {
  const { t, localize } = useLocalization();
  const now = useNow();
  const lists = useFlightLists(["departure"]);
  const laterFlights = findLaterFlights(lists.flights, flight, now, inboundLeg).slice(
    0,
    MAX_FLIGHT_COUNT,
  );
  const isInboundInterrupted = inboundLeg && isCancelledOrDiverted(inboundLeg.flight);

  /** Returns null while the lists load. */
  function getListNote(): string | null {
    if (laterFlights.length > 0) return t("journey.rebookingAdvice");
    if (lists.hasAllLists) return t("journey.noLaterFlights");
    return lists.isOffline ? t("journey.laterFlightsOffline") : null;
  }

  function renderLaterFlights(): ReactElement {
    const note = getListNote();
    if (note === null) {
      return (
        <Skeleton>
          <SkeletonBlock height={FLIGHT_ROW_HEIGHT} radius="card" />
        </Skeleton>
      );
    }
    return (
      <Card isPadded={false}>
        {laterFlights.map((laterFlight) => (
          <Fragment key={laterFlight.id}>
            <FlightRow
              flight={laterFlight}
              title={getFlightDayName(laterFlight, now, t) ?? undefined}
              isInCard
              onPress={onOpenFlight}
            />
            <Divider />
          </Fragment>
        ))}
        <AppText variant="detail" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      </Card>
    );
  }

  return (
    <>
      <Card isPadded={false}>
        <LinkRow
          {...ARTICLE_SECTION_STYLES.rights}
          title={t("journey.rightsLink")}
          detail={t("journey.rightsDetail")}
          onPress={onOpenRights}
        />
      </Card>
      {flight.status !== "departed" && !isInboundInterrupted && (
        <>
          <SectionHeader title={t("journey.laterFlights", { city: localize(flight.cityName) })} />
          {renderLaterFlights()}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
