import { type ConditionCode, formatAirportTime, MAX_OBSERVATION_AGE_MS } from "@leylek/shared";
import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import CloudDrizzle from "lucide-react-native/icons/cloud-drizzle";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import CloudHail from "lucide-react-native/icons/cloud-hail";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudMoon from "lucide-react-native/icons/cloud-moon";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSnow from "lucide-react-native/icons/cloud-snow";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Haze from "lucide-react-native/icons/haze";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../context/NowContext";
import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useResource } from "../../hooks/useResource";
import { useLocalization } from "../../i18n/useLocalization";
import { isNightAtAirport } from "../../lib/daylight";
import { joinLabelParts } from "../../lib/joinText";
import { WEATHER_RESOURCE } from "../../services/api/contentResources";
import { SPACING } from "../../theme/layout";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";

const DAY_ICONS: Record<ConditionCode, LucideIcon> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  haze: Haze,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  snow: CloudSnow,
  hail: CloudHail,
  thunderstorm: CloudLightning,
};
const NIGHT_ICONS = { ...DAY_ICONS, clear: Moon, partly_cloudy: CloudMoon, haze: CloudFog };

/** Renders nothing unless the server has a current observation. */
export default function WeatherCard(): ReactElement | null {
  const { t } = useLocalization();
  const now = useNow();
  const isCompact = useLayoutMode() === "narrow";
  const { data: weather, isOffline } = useResource(WEATHER_RESOURCE);
  if (!weather || isOffline) return null;
  if (now.getTime() - Date.parse(weather.observedAt) > MAX_OBSERVATION_AGE_MS) return null;

  const icons = isNightAtAirport(now) ? NIGHT_ICONS : DAY_ICONS;
  const icon = (
    <Icon icon={icons[weather.conditionCode]} size={isCompact ? "md" : "lg"} color="info" />
  );
  const temperature = `${Math.round(weather.tempC)}°`;
  const condition = t(`weather.${weather.conditionCode}`);
  const localTime = t("weather.localTime", { time: formatAirportTime(now) });
  return (
    <Card
      accessible
      accessibilityLabel={joinLabelParts(
        t("weather.title"),
        `${temperature}C`,
        condition,
        localTime,
      )}
      isPadded={false}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      {!isCompact && icon}
      <View>
        <View style={styles.temperature}>
          {isCompact && icon}
          <AppText variant="heading">{temperature}</AppText>
        </View>
        <AppText variant="micro" color="textSecondary" isTabular>
          {localTime}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    minHeight: 52,
  },
  compactCard: { paddingHorizontal: SPACING.sm },
  temperature: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
