import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { FONTS } from "../../theme/typography";
import AppText from "../ui/AppText";

// The capture group makes `split` keep the times.
const TIME_PATTERN = /(\d\d:\d\d)/;

/** A sentence whose times are bold. */
export default function AdviceText({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="detail" style={styles.text}>
      {children.split(TIME_PATTERN).map((part, index) =>
        TIME_PATTERN.test(part) ? (
          <Text key={index} style={styles.time}>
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
  time: { fontFamily: FONTS.extraBold },
});
