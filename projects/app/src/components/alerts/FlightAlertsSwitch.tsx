import type { SavedFlight } from "@leylek/shared";
import type { ReactElement } from "react";

import { useAlertStatus } from "../../hooks/useAlertStatus";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useSavedFlightActions } from "../../hooks/useSavedFlightActions";
import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import SwitchRow from "../ui/SwitchRow";
import { ALERT_STATUS_STYLES } from "./alertStatusStyles";

interface FlightAlertsSwitchProps {
  savedFlight: SavedFlight;
  isDisabled: boolean;
}

/** The one-line alerts switch under a row of the saved list. */
export default function FlightAlertsSwitch({
  savedFlight,
  isDisabled,
}: FlightAlertsSwitchProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const { setAlertsOn } = useSavedFlightActions();
  const isStacked = useLayoutMode() === "stacked";
  const status = useAlertStatus(savedFlight);
  const { icon, textColor } = ALERT_STATUS_STYLES[status];
  const label = t(`alerts.${status}`);

  return (
    <SwitchRow
      accessibilityLabel={joinLabelParts(label, savedFlight.savedNumber)}
      isOn={savedFlight.alertsOn}
      isDisabled={isDisabled}
      style={styles.row}
      onChange={(isOn) => setAlertsOn(savedFlight.flight.id, isOn)}
    >
      {!isStacked && <Icon icon={icon} size="sm" color={textColor} />}
      <AppText variant="detail" color={textColor} style={styles.label}>
        {label}
      </AppText>
    </SwitchRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceVariant,
  },
  label: { flex: 1 },
}));
