import { formatOpeningState, getOpeningState, isPlaceOpen, type Place } from "@leylek/shared";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Clock from "lucide-react-native/icons/clock";
import { type ReactElement, useState } from "react";

import { useNow } from "../../context/NowContext";
import { useTimeZoneNote } from "../../hooks/useTimeZoneNote";
import { useLocalization } from "../../i18n/useLocalization";
import { joinDetails, joinLabelParts } from "../../lib/joinText";
import IconRowContent from "../content/IconRowContent";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import Touchable from "../ui/Touchable";
import WeeklyHours from "./WeeklyHours";

export default function OpeningHoursCard({ place }: { place: Place }): ReactElement {
  const { t, language } = useLocalization();
  const now = useNow();
  const timeZoneNote = useTimeZoneNote();
  const [isExpanded, setIsExpanded] = useState(false);
  const isOpen = isPlaceOpen(place, now);
  const openingState = getOpeningState(place, now);
  const openingLabel = formatOpeningState(openingState, language);

  if (isOpen === null) {
    return (
      <Card isPadded={false}>
        <IconRowContent
          icon={Clock}
          hue="slate"
          title={openingLabel}
          detail={t("places.unknownHoursHint")}
        />
      </Card>
    );
  }

  function formatHoursSummary(): string {
    if (place.open24) return t("places.everyDay");
    if (openingState.kind !== "open_until") return openingLabel;
    return t("places.closesAt", { time: openingState.time });
  }

  const title = isOpen ? t("places.openNow") : t("places.closedNow");
  const details = [formatHoursSummary(), place.open24 ? null : timeZoneNote];
  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={joinLabelParts(title, ...details)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <IconRowContent
          icon={Clock}
          hue={isOpen ? "green" : "red"}
          title={title}
          detail={joinDetails(...details)}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        />
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          <WeeklyHours place={place} />
        </>
      )}
    </Card>
  );
}
