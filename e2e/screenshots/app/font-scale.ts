import { getMaxFontScale, TEXT_STYLES } from "@leylek/app/src/theme/typography.ts";

const TEXT_SELECTOR = ':is(div[dir="auto"], h1[dir="auto"], input)';

/**
 * A browser has no system text size, so this scales each text as a phone would, up to its limit.
 * A style sheet applies before the first layout, so lists measure their rows at the final size.
 */
export async function emulateFontScale(page, fontScale) {
  const rules = Object.values(TEXT_STYLES).map(({ fontSize }) => {
    const zoom = Math.min(fontScale, getMaxFontScale(fontSize));
    return `${TEXT_SELECTOR}[style*="font-size: ${fontSize}px"] { zoom: ${zoom} }`;
  });
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets.push(styleSheet);
  }, rules.join("\n"));
}
