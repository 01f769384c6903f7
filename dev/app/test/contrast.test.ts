import {
  DARK_COLORS,
  FIXED_COLORS,
  getToneColorName,
  getToneTint,
  LIGHT_COLORS,
} from "@leylek/app/src/theme/colors";
import { HUES, SCRIM_COLORS } from "@leylek/app/src/theme/hues";
import { TERMINAL_COLORS } from "@leylek/shared";
import { describe, expect, it } from "vitest";

import { blendColors, getContrastRatio } from "./support/contrast";

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ["neutral", "success", "warning", "danger", "info"];
const TEXT_COLOR_NAMES = ["textPrimary", "accent", ...TONES.map(getToneColorName)];

// The header tint fades out over 220 points. Text starts 40 points down, and a banner 88.
const HEADER_OPACITY_AT_TITLE = 1 - 40 / 220;
const HEADER_OPACITY_AT_BANNER = 1 - 88 / 220;

function expectContrast(textColor, backgroundColor) {
  expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
}

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("text contrast in the %s theme", (themeName, colors) => {
  const titleBackground = blendColors(colors.background, colors.header, HEADER_OPACITY_AT_TITLE);
  const bannerBackground = blendColors(colors.background, colors.header, HEADER_OPACITY_AT_BANNER);

  describe.each(["background", "surface", "surfaceVariant"])("on %s", (backgroundName) => {
    it.each(TEXT_COLOR_NAMES)("is sufficient for %s", (colorName) => {
      expectContrast(colors[colorName], colors[backgroundName]);
    });
  });

  it.each(["textPrimary", "textSecondary", "accent"])(
    "is sufficient for %s on the header",
    (colorName) => {
      expectContrast(colors[colorName], titleBackground);
    },
  );

  it.each(["textPrimary", "textSecondary"])(
    "is sufficient for %s on a control in the header",
    (colorName) => {
      expectContrast(colors[colorName], blendColors(titleBackground, colors.controlFill));
    },
  );

  describe.each([
    ["the background", colors.background],
    ["a card", colors.surface],
    ["the header", bannerBackground],
  ])("on a tint over %s", (_name, baseColor) => {
    it.each(TONES)("is sufficient for the color of the %s tone", (tone) => {
      const tint = blendColors(baseColor, getToneTint(tone, themeName));

      expectContrast(colors[getToneColorName(tone)], tint);
    });

    it.each(TONES)("is sufficient for textPrimary in the %s tone", (tone) => {
      expectContrast(colors.textPrimary, blendColors(baseColor, getToneTint(tone, themeName)));
    });
  });

  it.each(["ground", "hall", "building"])("is sufficient for a diagram label on the %s", (name) => {
    expectContrast(TERMINAL_COLORS[themeName].label, TERMINAL_COLORS[themeName][name]);
  });
});

describe("text contrast in both themes", () => {
  it.each([
    ["the gate badge", FIXED_COLORS.gateText, FIXED_COLORS.gateBackground],
    ["an airline monogram", LIGHT_COLORS.textSecondary, FIXED_COLORS.white],
    ["the message of a toast", DARK_COLORS.textPrimary, DARK_COLORS.border],
    ["the action of a toast", DARK_COLORS.accent, DARK_COLORS.border],
  ])("is sufficient for %s", (_name, textColor, backgroundColor) => {
    expectContrast(textColor, backgroundColor);
  });

  it.each([...FIXED_COLORS.brandGradient, ...Object.values(HUES).flatMap((hue) => hue.gradient)])(
    "is sufficient for white on the gradient stop %s",
    (stopColor) => {
      expectContrast(FIXED_COLORS.white, stopColor);
    },
  );

  it.each(SCRIM_COLORS.behindText)("is sufficient on the scrim %s over a white photo", (scrim) => {
    expectContrast(FIXED_COLORS.white, blendColors(FIXED_COLORS.white, scrim));
  });
});

it("computes the contrast ratio that WCAG gives for #767676 on white", () => {
  expect(getContrastRatio("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});
