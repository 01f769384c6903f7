import { TERMINAL_ATTRIBUTION } from "@leylek/shared";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { preventLineBreaks } from "../../lib/joinText";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";
import Card from "../ui/Card";
import Divider from "../ui/Divider";

const TERMINAL_SOURCES = TERMINAL_ATTRIBUTION.replaceAll("© ", preventLineBreaks);

const CREDITS = [
  { name: "terminal", source: `${TERMINAL_SOURCES} (ODbL)` },
  { name: "airport", source: "mborsetti/airportsdata (MIT)\nOpenTravelData (CC BY 4.0)" },
  { name: "airline", source: "vradarserver/standing-data (CC0)" },
  { name: "logo", source: "soaring-symbols (MIT)" },
  { name: "typeface", source: "Inter (SIL Open Font License 1.1)" },
  { name: "icon", source: "Lucide (ISC)" },
] as const;

export default function CreditsCard(): ReactElement {
  const { t } = useLocalization();
  return (
    <Card>
      {CREDITS.map(({ name, source }) => (
        <View key={name} accessible>
          <Caption>{t(`about.${name}Credit`)}</Caption>
          <AppText variant="detail">{source}</AppText>
        </View>
      ))}
      <Divider />
      <AppText variant="detail" color="textSecondary">
        {t("about.creditNote")}
      </AppText>
    </Card>
  );
}
