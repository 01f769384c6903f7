import { assessConnection, type DisplayVerdict, getDisplayVerdict } from "@leylek/shared";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import type { SavedConnection } from "../../hooks/useConnections";
import { useLocalization } from "../../i18n/useLocalization";
import { formatConnectionHeadline } from "../../lib/connectionText";
import { joinDetails } from "../../lib/joinText";
import type { Hue } from "../../theme/hues";
import Card from "../ui/Card";
import LinkRow from "../ui/LinkRow";

const VERDICT_HUES: Record<DisplayVerdict, Hue> = {
  sufficient: "green",
  marginal: "orange",
  insufficient: "red",
  unconfirmed: "slate",
};

interface VerdictLinkProps {
  connection: SavedConnection;
  onPress: () => void;
}

export default function VerdictLink({ connection, onPress }: VerdictLinkProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const assessment = assessConnection(connection.arrival, connection.departure, useNow());
  const verdict = getDisplayVerdict(assessment);
  return (
    <Card isPadded={false}>
      <LinkRow
        icon={Route}
        hue={VERDICT_HUES[verdict]}
        title={`${t("connection.title")}: ${t(`connection.${verdict}`)}`}
        detail={joinDetails(
          formatConnectionHeadline(connection, assessment, localization),
          assessment.warning?.kind === "stale" && t("connection.staleNote"),
        )}
        onPress={onPress}
      />
    </Card>
  );
}
