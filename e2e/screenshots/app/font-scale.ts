import { getMaxFontScale, TEXT_STYLES } from "@leylek/app/src/theme/typography.ts";

/** A browser has no system text size, so this scales each text as a phone would, up to its limit. */
export async function emulateFontScale(page, fontScale) {
  const scalesByFontSize = Object.fromEntries(
    Object.values(TEXT_STYLES).map(({ fontSize }) => [
      `${fontSize}px`,
      Math.min(fontScale, getMaxFontScale(fontSize)),
    ]),
  );
  await page.addInitScript((scales) => {
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('div[dir="auto"], h1[dir="auto"], input')) {
        element.style.zoom = scales[getComputedStyle(element).fontSize] ?? 1;
      }
    }).observe(document, { childList: true, subtree: true });
  }, scalesByFontSize);
}
