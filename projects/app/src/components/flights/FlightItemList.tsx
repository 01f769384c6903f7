import { getOperatingCarrier } from "@leylek/shared";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { useAirlineNames } from "../../hooks/useAirlines";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useScrollReset } from "../../hooks/useScrollReset";
import { useLocalization } from "../../i18n/useLocalization";
import type { FlightListItem } from "../../lib/flightListItems";
import Divider from "../ui/Divider";
import ListCell from "../ui/ListCell";
import StaggeredEntry from "../ui/StaggeredEntry";
import FlightGroupHeader from "./FlightGroupHeader";
import FlightRow from "./FlightRow";
import NowMarker from "./NowMarker";

interface FlightItemListProps {
  items: FlightListItem[];
  /** The search text, when `items` are its results. */
  query?: string;
  initialIndex?: number;
  /** Fades the first rows in one after another. */
  isStaggered?: boolean;
  onRefresh: () => Promise<unknown>;
  onOpenFlight: (flightId: string, flightNumber: string) => void;
}

export default function FlightItemList({
  items,
  query,
  initialIndex = 0,
  isStaggered = false,
  onRefresh,
  onOpenFlight,
}: FlightItemListProps): ReactElement {
  const { t } = useLocalization();
  const getAirlineName = useAirlineNames();
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollResetProps = useScrollReset<FlightListItem>(query);

  function renderContent(item: FlightListItem): ReactElement {
    if (item.type === "header") {
      return <FlightGroupHeader time={item.time} direction={item.direction} />;
    }
    const { flight, codeshare } = item;
    const codeshareProps = codeshare && {
      flightNumber: codeshare.flightNumber,
      detail: getAirlineName(codeshare),
      note: t("flight.operatedBy", { airline: getAirlineName(getOperatingCarrier(flight)) }),
    };
    return <FlightRow flight={flight} {...codeshareProps} onPress={onOpenFlight} />;
  }

  function renderItem({ item, index }: { item: FlightListItem; index: number }): ReactElement {
    return (
      <StaggeredEntry order={isStaggered ? index - initialIndex : null}>
        {index > 0 && <Divider />}
        {renderContent(item)}
        {item.hasNowMarker && <NowMarker />}
      </StaggeredEntry>
    );
  }

  return (
    <FlashList
      {...scrollResetProps}
      data={items}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // FlashList scrolls to any given index repeatedly for 100 ms, which undoes an early scroll.
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      ListFooterComponent={Divider}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}

const styles = StyleSheet.create({
  // The divider of the row at `initialIndex` overlaps the border above the list.
  list: { marginTop: -1 },
});
