import { assessConnection, type ConnectionVerdict } from "@leylek/shared";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";

import { useNow } from "../../context/NowContext";
import { useConnections } from "../../hooks/useConnections";
import { useLocalization } from "../../i18n/useLocalization";
import { formatConnectionHeadline } from "../../lib/connectionText";
import { joinDetails } from "../../lib/joinText";
import type { Hue } from "../../theme/hues";
import Card from "../ui/Card";
import LinkRow from "../ui/LinkRow";

const VERDICT_HUES: Record<ConnectionVerdict, Hue> = {
  sufficient: "green",
  marginal: "orange",
  insufficient: "red",
};

/** The verdict of the next connection on Home, or else the question that Saved flights asks. */
export default function ConnectionLink({ onPress }: { onPress: () => void }): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const now = useNow();
  const { confirmed, unanswered } = useConnections();

  function renderLink(hue: Hue, title: string, detail: string): ReactElement {
    return (
      <Card isPadded={false}>
        <LinkRow icon={Route} hue={hue} title={title} detail={detail} onPress={onPress} />
      </Card>
    );
  }

  const connection = confirmed.find(({ answer }) => answer === "one_booking");
  if (connection) {
    const assessment = assessConnection(connection.arrival, connection.departure, now);
    return renderLink(
      VERDICT_HUES[assessment.verdict],
      `${t("connection.title")}: ${t(`connection.${assessment.verdict}`)}`,
      joinDetails(
        formatConnectionHeadline(connection, assessment, localization),
        assessment.warning?.kind === "stale" && t("connection.staleNote"),
      ),
    );
  }
  if (unanswered.length === 0) return null;
  return renderLink("blue", t("connection.homeQuestion"), t("connection.homeQuestionDetail"));
}
