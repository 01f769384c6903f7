import { getMaxFontScale, TEXT_STYLES } from "@leylek/app/src/theme/typography.ts";

const TEXT_SELECTOR = ':is(div[dir="auto"], h1[dir="auto"])';

/** The DOM has no variant name, so variants with different limits need different metrics. */
function getVariantSelector(variant) {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return `${TEXT_SELECTOR}[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]`;
}

/**
 * A browser has no system text size, so this scales each text as a phone would, up to its limit.
 * A style sheet applies before the first layout, so lists measure their rows at the final size.
 */
export async function emulateFontScale(page, fontScale) {
  const buildRule = (selector, variant) =>
    `${selector} { zoom: ${Math.min(fontScale, getMaxFontScale(variant))} }`;
  const rules = [
    buildRule('input[role="searchbox"]', "field"),
    ...Object.keys(TEXT_STYLES).map((variant) => buildRule(getVariantSelector(variant), variant)),
  ];
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets.push(styleSheet);
  }, rules.join("\n"));
}
