import { AIRPORT_UTC_OFFSET_MINUTES } from "@leylek/shared";

import { useServices } from "../context/ServicesContext";
import { useLocalization } from "../i18n/useLocalization";

/** Returns "Istanbul time" when the phone is in another time zone. */
export function useTimeZoneNote(): string | null {
  const { device } = useServices();
  const { t } = useLocalization();
  return device.getUtcOffsetMinutes() === AIRPORT_UTC_OFFSET_MINUTES
    ? null
    : t("common.istanbulTime");
}
