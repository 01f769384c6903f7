import { type DomVisitorCallbacks, isDomElement, type RenderHTMLProps } from "@native-html/render";

import type { ThemeColors } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/layout";
import { FONTS, TEXT_STYLES } from "../../theme/typography";

type HtmlStyles = Pick<RenderHTMLProps, "baseStyle" | "tagsStyles" | "classesStyles">;

/** The portal's editor wraps the text of these elements in paragraphs. */
const COMPACT_PARENT_TAGS = ["li", "th", "td"];

/** The renderer has no structural selectors, so these classes stand in for them. */
export const CLASS_ASSIGNERS: DomVisitorCallbacks = {
  onElement(element) {
    const children = element.children.filter(isDomElement);
    const [firstChild] = children;
    const lastChild = children.at(-1);
    if (element.name === "tr" && firstChild?.name === "td") firstChild.attribs.class = "firstCell";
    if (COMPACT_PARENT_TAGS.includes(element.name) && lastChild?.name === "p") {
      lastChild.attribs.class = "lastParagraph";
    }
  },
};

export function buildHtmlStyles(colors: ThemeColors, fontScale: number): HtmlStyles {
  // The padding is the width of the list markers, which grow with the text.
  const list = { marginBottom: SPACING.xs, paddingLeft: SPACING.xl * fontScale };
  return {
    baseStyle: { ...TEXT_STYLES.body, color: colors.textPrimary },
    tagsStyles: {
      h2: { ...TEXT_STYLES.heading, marginTop: SPACING.md, marginBottom: SPACING.sm },
      h3: { ...TEXT_STYLES.rowTitle, marginTop: SPACING.sm, marginBottom: SPACING.xs },
      p: { marginBottom: SPACING.md },
      strong: { fontFamily: FONTS.bold },
      // iOS does not slant a font that has no italic face, so the weight differs too.
      em: { fontFamily: FONTS.medium, fontStyle: "italic" },
      a: { fontFamily: FONTS.medium, color: colors.accent, textDecorationLine: "underline" },
      ul: list,
      ol: list,
      li: { marginBottom: SPACING.sm, paddingLeft: SPACING.xs },
      blockquote: {
        marginBottom: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.md,
        borderRadius: RADIUS.control,
        backgroundColor: colors.surfaceVariant,
      },
      th: { ...TEXT_STYLES.chip, color: colors.textSecondary },
      td: TEXT_STYLES.bodyMedium,
    },
    classesStyles: {
      firstCell: { fontFamily: FONTS.bold },
      lastParagraph: { marginBottom: 0 },
    },
  };
}
