import type { LucideIcon } from "lucide-react-native";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { AlertStatus } from "../../hooks/useAlertStatus";
import type { ColorName } from "../../theme/colors";
import type { Hue } from "../../theme/hues";

interface AlertStatusStyle {
  icon: LucideIcon;
  hue: Hue;
  textColor: ColorName;
}

export const ALERT_STATUS_STYLES: Record<AlertStatus, AlertStatusStyle> = {
  on: { icon: BellRing, hue: "green", textColor: "textSecondary" },
  off: { icon: BellOff, hue: "slate", textColor: "textSecondary" },
  disabled: { icon: BellOff, hue: "orange", textColor: "warning" },
  blocked: { icon: BellOff, hue: "orange", textColor: "warning" },
  pending: { icon: Hourglass, hue: "orange", textColor: "warning" },
  unavailable: { icon: TriangleAlert, hue: "red", textColor: "danger" },
};
