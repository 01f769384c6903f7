import {
  estimateWalkDuration,
  type FlightPhaseKind,
  formatAirportTime,
  formatMinuteRange,
  getGateRoute,
} from "@leylek/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { SPACING } from "../../theme/layout";
import FactRow from "../journey/FactRow";
import type { PhaseProps } from "../journey/phaseAppearance";
import GateRouteDiagram from "../terminal/GateRouteDiagram";
import AppText from "../ui/AppText";
import Caption from "../ui/Caption";
import Card from "../ui/Card";

const ROUTE_PHASE_KINDS = new Set<FlightPhaseKind>([
  "long_delay",
  "gate",
  "gate_changed",
  "boarding",
  "last_call",
]);

export default function GateRouteCard({
  flight: { gate },
  phase,
}: PhaseProps): ReactElement | null {
  const { t, language } = useLocalization();
  const route = getGateRoute(gate);
  const walkDuration = estimateWalkDuration(gate);
  if (!gate || !route || !walkDuration || !ROUTE_PHASE_KINDS.has(phase.kind)) return null;

  return (
    <Card isPadded={false}>
      <View style={styles.summary}>
        <FactRow>
          <View accessible>
            <Caption>{t("journey.walk")}</Caption>
            <AppText variant="heading">{formatMinuteRange(walkDuration, language)}</AppText>
          </View>
          {phase.gateDeadline !== null && (
            <View accessible>
              <Caption>{t("journey.gateDeadline")}</Caption>
              <AppText variant="heading" isTabular>
                {formatAirportTime(phase.gateDeadline)}
              </AppText>
            </View>
          )}
        </FactRow>
        {route.gate.name === null && (
          <AppText variant="detail" color="textSecondary">
            {t("journey.pierOnly", { gate, pier: route.gate.pier })}
          </AppText>
        )}
      </View>
      <GateRouteDiagram gate={gate} route={route} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
