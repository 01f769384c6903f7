import type { FlightChangeEvent } from "@leylek/shared";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLocalization } from "../../i18n/useLocalization";
import { listTimelineEntries } from "../../lib/flightTimeline";
import Card from "../ui/Card";
import SectionHeader from "../ui/SectionHeader";
import TimelineRow from "./TimelineRow";

const COLLAPSED_ENTRY_COUNT = 4;

export default function FlightTimeline({
  changeEvents,
}: {
  changeEvents: FlightChangeEvent[];
}): ReactElement | null {
  const localization = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = listTimelineEntries(changeEvents, useNow(), localization);
  if (entries.length === 0) return null;

  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <>
      <SectionHeader
        title={localization.t("timeline.title")}
        onSeeAll={shownEntries.length < entries.length ? () => setIsExpanded(true) : undefined}
      />
      <Card>
        <View role="list">
          {shownEntries.map((entry, index) => (
            <TimelineRow
              key={entry.changedAt}
              entry={entry}
              isNewest={index === 0}
              isLast={index === shownEntries.length - 1}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
