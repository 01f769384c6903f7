import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";

import { useConnections } from "../../hooks/useConnections";
import { useLocalization } from "../../i18n/useLocalization";
import Card from "../ui/Card";
import LinkRow from "../ui/LinkRow";
import VerdictLink from "./VerdictLink";

/** The verdict of the next connection on Home, or else the question that Saved flights asks. */
export default function ConnectionLink({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useLocalization();
  const { confirmed, unanswered } = useConnections();
  const connection = confirmed.find(({ answer }) => answer === "one_booking");
  if (connection) return <VerdictLink connection={connection} onPress={onPress} />;
  if (unanswered.length === 0) return null;

  return (
    <Card isPadded={false}>
      <LinkRow
        icon={Route}
        hue="blue"
        title={t("connection.homeQuestion")}
        detail={t("connection.homeQuestionDetail")}
        onPress={onPress}
      />
    </Card>
  );
}
