import { formatFlightStatus, getDisplayStatus } from "@leylek/shared";

import { useNow } from "../../context/NowContext";
import { useLayoutMode, useScaledWidth } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { SCREEN_GUTTER } from "../../theme/layout";
import type { FlightRowContentProps } from "./flightRowContent";

// Widths in points. They are estimates, since measuring would resize a row after its first frame.
/** The time, the logo, the gaps, and the padding of the row and of the chip. */
const FIXED_CONTENT_WIDTH = 172;
const CHIP_CHARACTER_WIDTH = 6.3;
const TITLE_CHARACTER_WIDTH = 9;
const MIN_LIST_TITLE_WIDTH = 88;
const MIN_CARD_TITLE_WIDTH = 102;

/** True when the status chip would leave too little width for the title beside it. */
export function useHasTwoLines({
  flight,
  title,
  detail,
  isInCard,
}: FlightRowContentProps): boolean {
  const now = useNow();
  const { language } = useLocalization();
  const isNarrow = useLayoutMode() === "narrow";
  const rowWidth = useScaledWidth() - (isInCard ? 2 * SCREEN_GUTTER : 0);
  if (isNarrow) return true;
  // This chip leaves no room for `detail` beside the flight number.
  if (detail !== undefined && getDisplayStatus(flight, now) === "no_recent_update") return true;

  const statusWidth = formatFlightStatus(flight, now, language).length * CHIP_CHARACTER_WIDTH;
  // A list truncates a long name to stay dense.
  const minTitleWidth = isInCard
    ? Math.max(MIN_CARD_TITLE_WIDTH, title.length * TITLE_CHARACTER_WIDTH)
    : MIN_LIST_TITLE_WIDTH;
  return FIXED_CONTENT_WIDTH + minTitleWidth + statusWidth > rowWidth;
}
