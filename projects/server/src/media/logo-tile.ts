import sharp from "sharp";

/** Three times the largest tile in the app. */
export const LOGO_SIZE = 144;
export const ICON_PADDING = 24;
export const ICON_SIZE = LOGO_SIZE - 2 * ICON_PADDING;

/** Centers `image` on a white square. The app shows the result edge to edge on a rounded tile. */
export function renderLogo(image: Buffer): Promise<Buffer> {
  const background = "white";
  return sharp(image, { autoOrient: true })
    .resize(ICON_SIZE, ICON_SIZE, { fit: "contain", background })
    .flatten({ background })
    .extend({
      top: ICON_PADDING,
      right: ICON_PADDING,
      bottom: ICON_PADDING,
      left: ICON_PADDING,
      background,
    })
    .png()
    .toBuffer();
}
