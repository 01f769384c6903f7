import { RenderHTML, type RenderHTMLProps } from "@native-html/render";
import { memo, type ReactElement, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useOpenLink } from "../../hooks/useOpenLink";
import { SCREEN_GUTTER } from "../../theme/layout";
import { FONTS, getMaxFontScale } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";
import { buildHtmlStyles, CLASS_ASSIGNERS } from "./htmlStyles";
import HtmlTable from "./HtmlTable";

const RENDERER_OPTIONS = {
  // The default styles set fontWeight, which replaces Inter with the system font on Android.
  enableUserAgentStyles: false,
  systemFonts: Object.values(FONTS),
  defaultTextProps: { maxFontSizeMultiplier: getMaxFontScale("body") },
  domVisitors: CLASS_ASSIGNERS,
  renderers: { table: HtmlTable },
} satisfies Partial<RenderHTMLProps>;

function HtmlBody({ html }: { html: string }): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const fontScale = useServices().device.getFontScale();
  const openLink = useOpenLink();
  // The renderer parses the HTML again whenever one of these objects changes.
  const source = useMemo(() => ({ html }), [html]);
  const htmlStyles = useMemo(() => buildHtmlStyles(colors, fontScale), [colors, fontScale]);
  const renderersProps = useMemo<RenderHTMLProps["renderersProps"]>(
    () => ({ a: { onPress: (_event, href) => openLink(href) } }),
    [openLink],
  );

  return (
    <RenderHTML
      source={source}
      contentWidth={width - 2 * SCREEN_GUTTER}
      renderersProps={renderersProps}
      {...htmlStyles}
      {...RENDERER_OPTIONS}
    />
  );
}

export default memo(HtmlBody);
