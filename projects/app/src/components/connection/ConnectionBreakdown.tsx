import { type ConnectionAssessment, formatAirportTime, type MinuteRange } from "@leylek/shared";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { type Hue, HUES } from "../../theme/hues";
import { RADIUS, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import Divider from "../ui/Divider";
import DurationRow from "./DurationRow";

const STEP_HUES = {
  landing_to_transfer: "blue",
  passport_control: "orange",
  transfer_security: "purple",
  walk: "pink",
  gate_lead: "green",
} satisfies Record<string, Hue>;

interface ConnectionBreakdownProps {
  assessment: ConnectionAssessment;
  gate: string | null;
}

function toExactRange(minutes: number): MinuteRange {
  return { minMinutes: minutes, maxMinutes: minutes };
}

/** The sum behind the buffer. The bar shows the worst case, and its gray end what is left over. */
export default function ConnectionBreakdown({
  assessment,
  gate,
}: ConnectionBreakdownProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const theme = useTheme();
  const { layoverMinutes, bufferMinutes, gateLeadMinutes, gateDeadline } = assessment;

  const gateStep = { kind: "gate_lead" as const, ...toExactRange(gateLeadMinutes) };
  const steps = [...assessment.steps, gateStep].map(({ kind, ...range }) => ({
    range,
    color: HUES[STEP_HUES[kind]][theme.name],
    label:
      kind === "walk" && gate === null
        ? t("connection.walkToUnknownGate")
        : t(`connection.${kind}`, { gate, time: formatAirportTime(gateDeadline) }),
  }));
  const requiredRange = {
    minMinutes: layoverMinutes - bufferMinutes.maxMinutes,
    maxMinutes: layoverMinutes - bufferMinutes.minMinutes,
  };

  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={styles.bar}>
        {steps.map(({ label, range, color }) => (
          <View
            key={label}
            style={[styles.segment, { flex: range.maxMinutes, backgroundColor: color }]}
          />
        ))}
        {bufferMinutes.minMinutes > 0 && (
          <View style={[styles.segment, { flex: bufferMinutes.minMinutes }]} />
        )}
      </View>
      {steps.map((step) => (
        <DurationRow key={step.label} {...step} />
      ))}
      <Divider />
      <DurationRow label={t("connection.required")} range={requiredRange} />
      <DurationRow label={t("connection.available")} range={toExactRange(layoverMinutes)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  breakdown: { gap: SPACING.sm },
  bar: { flexDirection: "row", gap: SPACING.xs, marginVertical: SPACING.xs },
  segment: {
    minWidth: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
