import type { SavedFlight } from "@leylek/shared";
import type { ReactElement } from "react";

import { useAlertStatus } from "../../hooks/useAlertStatus";
import { useSavedFlightActions } from "../../hooks/useSavedFlightActions";
import { useLocalization } from "../../i18n/useLocalization";
import SettingSwitch from "../settings/SettingSwitch";
import Card from "../ui/Card";
import { ALERT_STATUS_STYLES } from "./alertStatusStyles";
import EnableAlertsBanner from "./EnableAlertsBanner";

export default function FlightAlertsCard({
  savedFlight,
}: {
  savedFlight: SavedFlight;
}): ReactElement {
  const { t } = useLocalization();
  const { setAlertsOn } = useSavedFlightActions();
  const status = useAlertStatus(savedFlight);
  const { icon, hue } = ALERT_STATUS_STYLES[status];

  return (
    <>
      {savedFlight.alertsOn && <EnableAlertsBanner />}
      <Card isPadded={false}>
        <SettingSwitch
          icon={icon}
          hue={hue}
          title={t(`alerts.${status}`)}
          detail={t(`alerts.${status}Hint`)}
          isOn={savedFlight.alertsOn}
          onChange={(isOn) => setAlertsOn(savedFlight.flight.id, isOn)}
        />
      </Card>
    </>
  );
}
