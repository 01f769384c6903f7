import type { SavedFlight } from "@leylek/shared";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useSavedFlightActions } from "../../hooks/useSavedFlightActions";
import { useLocalization } from "../../i18n/useLocalization";
import { useOpenFlight } from "../../navigation/useAppNavigation";
import { FIXED_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import FlightAlertsSwitch from "../alerts/FlightAlertsSwitch";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import SavedFlightRow from "./SavedFlightRow";

const DELETE_BUTTON_WIDTH = 80;

/** A row of the saved list, with its alerts switch and a Delete button behind it. Goes in a Card. */
export default function SwipeableFlightRow({
  savedFlight,
}: {
  savedFlight: SavedFlight;
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const { removeFlight } = useSavedFlightActions();
  const openFlight = useOpenFlight();
  const [isOpen, setIsOpen] = useState(false);

  // The release that ends a swipe must not count as a tap.
  function handlePress(flightId: string, flightNumber: string): void {
    if (!isOpen) openFlight(flightId, flightNumber);
  }

  function handleDelete(): void {
    removeFlight(savedFlight);
  }

  function renderDeleteButton(): ReactElement {
    return (
      <Touchable
        accessibilityLabel={t("saved.delete")}
        aria-hidden={!isOpen}
        style={styles.deleteButton}
        onPress={handleDelete}
      >
        <Icon icon={Trash} color="textOnBrand" />
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.content}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
    >
      <SavedFlightRow savedFlight={savedFlight} onPress={handlePress} onDelete={handleDelete} />
      {savedFlight.flight.status !== "departed" && (
        <FlightAlertsSwitch savedFlight={savedFlight} isDisabled={isOpen} />
      )}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  deleteButton: {
    width: DELETE_BUTTON_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: FIXED_COLORS.brandGradient[0],
  },
}));
