import { type AlertType, alertTypeSchema } from "@leylek/shared";
import Bell from "lucide-react-native/icons/bell";
import Clock from "lucide-react-native/icons/clock";
import DoorOpen from "lucide-react-native/icons/door-open";
import Luggage from "lucide-react-native/icons/luggage";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import type { Settings } from "../../services/storage/settingsStore";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import SettingSwitch from "./SettingSwitch";

const ALERT_TYPE_ICONS = {
  status: { icon: PlaneTakeoff, hue: "blue" },
  gate: { icon: DoorOpen, hue: "orange" },
  time: { icon: Clock, hue: "purple" },
  carousel: { icon: Luggage, hue: "teal" },
} as const;

interface NotificationSettingsCardProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export default function NotificationSettingsCard({
  settings: { pushEnabled, alertTypes },
  onChange,
}: NotificationSettingsCardProps): ReactElement {
  const { t } = useLocalization();

  function handleChangeType(changedType: AlertType, isOn: boolean): void {
    onChange({
      alertTypes: alertTypeSchema.options.filter((type) =>
        type === changedType ? isOn : alertTypes.includes(type),
      ),
    });
  }

  return (
    <Card isPadded={false}>
      <SettingSwitch
        icon={Bell}
        hue="red"
        title={t("settings.notifications")}
        detail={t("settings.notificationsHint")}
        isOn={pushEnabled}
        onChange={(isOn) => onChange({ pushEnabled: isOn })}
      />
      <Divider />
      {alertTypeSchema.options.map((type) => (
        <SettingSwitch
          key={type}
          {...ALERT_TYPE_ICONS[type]}
          title={t(`settings.${type}`)}
          detail={t(`settings.${type}Hint`)}
          isOn={alertTypes.includes(type)}
          isDisabled={!pushEnabled}
          onChange={(isOn) => handleChangeType(type, isOn)}
        />
      ))}
    </Card>
  );
}
