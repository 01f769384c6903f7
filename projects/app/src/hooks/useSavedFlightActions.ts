import type { SavedFlight } from "@leylek/shared";

import { useSavedFlightStore } from "../context/SavedFlightsContext";
import { useToast } from "../context/ToastContext";
import { useLocalization } from "../i18n/useLocalization";
import { playDeletionHaptic, playSuccessHaptic } from "../lib/haptics";
import { useAppNavigation } from "../navigation/useAppNavigation";
import { useWriteErrorHandler } from "./useWriteErrorHandler";

interface SavedFlightActions {
  saveFlight: (savedFlight: SavedFlight, onSaved?: () => void) => void;
  removeFlight: (savedFlight: SavedFlight) => void;
  setAlertsOn: (flightId: string, alertsOn: boolean) => void;
}

/** The traveller's changes to the saved flights, each with its feedback. */
export function useSavedFlightActions(): SavedFlightActions {
  const store = useSavedFlightStore();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const handleWriteError = useWriteErrorHandler();
  const { t } = useLocalization();

  function showLimitToast(): void {
    const onPress = (): void => navigation.popTo("Tabs", { screen: "Saved" });
    showToast({ message: t("saved.listFull"), action: { label: t("saved.viewList"), onPress } });
  }

  function saveFlight(savedFlight: SavedFlight, onSaved?: () => void): void {
    store.addFlight(savedFlight).then((result) => {
      if (result === "limit_reached") showLimitToast();
      if (result !== "added") return;
      showToast(null);
      playSuccessHaptic();
      onSaved?.();
    }, handleWriteError);
  }

  function removeFlight(savedFlight: SavedFlight): void {
    store.removeFlight(savedFlight.flight.id).then(() => {
      playDeletionHaptic();
      showToast({
        message: t("saved.removed", { flightNumber: savedFlight.savedNumber }),
        action: { label: t("saved.undo"), onPress: () => saveFlight(savedFlight) },
      });
    }, handleWriteError);
  }

  function setAlertsOn(flightId: string, alertsOn: boolean): void {
    store.setAlertsOn(flightId, alertsOn).catch(handleWriteError);
  }

  return { saveFlight, removeFlight, setAlertsOn };
}
