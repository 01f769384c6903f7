import type { Tone } from "@leylek/shared";

export const TONE_CLASS_NAMES: Record<Tone, string> = {
  neutral: "bg-surface-variant text-secondary",
  success: "bg-success-tint text-success",
  warning: "bg-warning-tint text-warning",
  danger: "bg-danger-tint text-danger",
  info: "bg-info-tint text-info",
};
