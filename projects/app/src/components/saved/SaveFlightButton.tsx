import { findSavedFlight } from "@leylek/shared";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import { type ReactElement, useRef, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { useAlerts } from "../../context/AlertsContext";
import { useSavedFlights } from "../../context/SavedFlightsContext";
import { useServices } from "../../context/ServicesContext";
import { useSettings } from "../../context/SettingsContext";
import { useSavedFlightActions } from "../../hooks/useSavedFlightActions";
import { useLocalization } from "../../i18n/useLocalization";
import type { FlightCopy } from "../../lib/flightCopies";
import PermissionSheet from "../alerts/PermissionSheet";
import Button from "../ui/Button";

const DOUBLE_TAP_INTERVAL_MS = 700;
const COMPRESSED_SCALE = 0.9;
const COMPRESSION_TIMING = { duration: 80 };
const RELEASE_SPRING = { duration: 400, dampingRatio: 0.4 };

interface SaveFlightButtonProps {
  copy: FlightCopy;
  /** The number that leads on the screen. */
  flightNumber: string;
  hasIcon: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function SaveFlightButton({
  copy,
  flightNumber,
  hasIcon,
  style,
}: SaveFlightButtonProps): ReactElement {
  const { t } = useLocalization();
  const { clock } = useServices();
  const { pushEnabled } = useSettings().settings;
  const { permission, requestPermission } = useAlerts();
  const { saveFlight, removeFlight } = useSavedFlightActions();
  const savedFlights = useSavedFlights();
  const savedFlight = findSavedFlight(savedFlights, copy.flight.id);
  const [isExplainingAlerts, setIsExplainingAlerts] = useState(false);
  const lastToggleMsRef = useRef(0);
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handleSave(): void {
    // After "Not now", the banner is the only reminder for the trip's other flights.
    const shouldExplain = savedFlights.length === 0 && pushEnabled && permission === "requestable";
    const createdAt = clock.getNow().toISOString();
    saveFlight({ ...copy, savedNumber: flightNumber, alertsOn: true, createdAt }, () => {
      const compression = withTiming(COMPRESSED_SCALE, COMPRESSION_TIMING);
      scale.set(withSequence(compression, withSpring(1, RELEASE_SPRING)));
      setIsExplainingAlerts(shouldExplain);
    });
  }

  // The second tap of a double tap would undo the first.
  function handleToggle(): void {
    const nowMs = clock.getNow().getTime();
    if (nowMs - lastToggleMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastToggleMsRef.current = nowMs;
    if (savedFlight) removeFlight(savedFlight);
    else handleSave();
  }

  function handleAcceptAlerts(): void {
    setIsExplainingAlerts(false);
    requestPermission();
  }

  return (
    <Animated.View style={[style, springStyle]}>
      {savedFlight ? (
        <Button
          label={t("saved.isSaved")}
          accessibilityLabel={t("saved.unsave")}
          icon={hasIcon ? BookmarkCheck : undefined}
          variant="secondary"
          onPress={handleToggle}
        />
      ) : (
        <Button
          label={t("saved.save")}
          icon={hasIcon ? BookmarkPlus : undefined}
          onPress={handleToggle}
        />
      )}
      {isExplainingAlerts && (
        <PermissionSheet
          onAccept={handleAcceptAlerts}
          onDecline={() => setIsExplainingAlerts(false)}
        />
      )}
    </Animated.View>
  );
}
