import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { preventRangeBreaks } from "../../lib/joinText";
import { FONTS } from "../../theme/typography";
import AppText from "../ui/AppText";

// A time or a gate. The capture group makes `split` keep the matches.
const EMPHASIS_PATTERN = /(\d\d:\d\d|\b[A-G]\d{1,2}[A-Z]?\b)/;

/** Starts each clause on a new line, and keeps each range whole. */
function formatForLargeText(advice: string): string {
  return preventRangeBreaks(advice.replaceAll(" · ", ";\n"));
}

/** A sentence whose times and gates are bold. */
export default function AdviceText({ children }: { children: string }): ReactElement {
  const text = useLayoutMode() === "stacked" ? formatForLargeText(children) : children;
  return (
    <AppText variant="detail" style={styles.text}>
      {text.split(EMPHASIS_PATTERN).map((part, index) =>
        EMPHASIS_PATTERN.test(part) ? (
          <Text key={index} style={styles.emphasis}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  emphasis: { fontFamily: FONTS.extraBold },
});
