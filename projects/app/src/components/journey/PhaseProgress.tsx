import type { Direction, FlightPhaseKind } from "@leylek/shared";
import type { ParseKeys } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import { FONTS } from "../../theme/typography";
import AppText from "../ui/AppText";
import BrandGradient from "../ui/BrandGradient";
import type { PhaseProps } from "./phaseAppearance";

interface Step {
  labelKey: ParseKeys;
  phaseKinds: FlightPhaseKind[];
}

const LANDING_STEPS: Step[] = [
  { labelKey: "phase.expectedStep", phaseKinds: ["upcoming", "approaching"] },
  { labelKey: "phase.landedStep", phaseKinds: ["landed"] },
];

const STEPS: Record<Direction | "transfer", Step[]> = {
  departure: [
    { labelKey: "phase.checkInStep", phaseKinds: ["check_in"] },
    { labelKey: "phase.gateStep", phaseKinds: ["awaiting_gate", "gate", "gate_changed"] },
    { labelKey: "phase.boardingStep", phaseKinds: ["boarding", "last_call", "gate_closed"] },
    { labelKey: "phase.departedStep", phaseKinds: ["departed"] },
  ],
  arrival: [...LANDING_STEPS, { labelKey: "phase.baggageStep", phaseKinds: ["carousel"] }],
  transfer: [...LANDING_STEPS, { labelKey: "phase.transferStep", phaseKinds: ["transfer"] }],
};

/** A departure before check-in has no current step. An interrupted flight shows no steps. */
export default function PhaseProgress({ flight, phase }: PhaseProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useLocalization();
  const steps = STEPS[phase.onwardLeg ? "transfer" : flight.direction];
  // A gate can be announced while check-in is still open.
  const isCheckInOpen =
    phase.checkInDeadline !== null && flight.passengerInstruction === "check_in_open";
  const phaseKind = isCheckInOpen ? "check_in" : phase.kind;
  const currentIndex = steps.findIndex((step) => step.phaseKinds.includes(phaseKind));
  const currentStep = steps[currentIndex];
  if (!currentStep && phase.kind !== "upcoming") return null;

  const accessibilityLabel =
    currentStep &&
    t("phase.progress", {
      stepNumber: currentIndex + 1,
      stepCount: steps.length,
      step: t(currentStep.labelKey),
    });
  return (
    <View
      accessible
      role="img"
      aria-hidden={!currentStep}
      accessibilityLabel={accessibilityLabel}
      style={styles.steps}
    >
      {steps.map(({ labelKey }, index) => (
        <View key={labelKey} aria-hidden style={styles.step}>
          <View style={styles.bar}>{index <= currentIndex && <BrandGradient />}</View>
          <AppText
            variant="stepLabel"
            color={index === currentIndex ? "textPrimary" : "textSecondary"}
            style={index !== currentIndex && styles.otherLabel}
          >
            {t(labelKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { flexDirection: "row", gap: SPACING.xs, paddingTop: SPACING.xs },
  step: { flex: 1, gap: SPACING.xs },
  bar: {
    height: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
  otherLabel: { fontFamily: FONTS.medium },
}));
