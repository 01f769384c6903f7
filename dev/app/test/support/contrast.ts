/** Returns the bytes of #RRGGBB or #RRGGBBAA. */
function parseChannels(color) {
  return [...Buffer.from(color.slice(1), "hex")];
}

/** Returns the opaque color of `overlayColor` (#RRGGBBAA) at `opacity` over `baseColor`. */
export function blendColors(baseColor, overlayColor, opacity = 1) {
  const overlayChannels = parseChannels(overlayColor);
  const alpha = (overlayChannels[3] / 255) * opacity;
  const channels = parseChannels(baseColor).map((channel, index) =>
    Math.round(channel + (overlayChannels[index] - channel) * alpha),
  );
  return `#${Buffer.from(channels).toString("hex")}`;
}

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getRelativeLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** https://www.w3.org/TR/WCAG22/#dfn-contrast-ratio */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
