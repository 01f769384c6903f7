import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { FONTS } from "../../theme/typography";
import AppText from "../ui/AppText";

// A time or a gate. The capture group makes `split` keep the matches.
const EMPHASIS_PATTERN = /(\d\d:\d\d|\b[A-G]\d{1,2}[A-Z]?\b)/;

/** A sentence whose times and gates are bold. */
export default function AdviceText({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="detail" style={styles.text}>
      {children.split(EMPHASIS_PATTERN).map((part, index) =>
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
