import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { joinLabelParts } from "../../lib/joinText";
import type { CategoryStyle } from "../../theme/categoryStyles";
import { SPACING } from "../../theme/layout";
import IconRowContent from "../content/IconRowContent";
import SwitchRow from "../ui/SwitchRow";

interface SettingSwitchProps extends CategoryStyle {
  title: string;
  detail: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export default function SettingSwitch({
  isOn,
  isDisabled,
  onChange,
  ...contentProps
}: SettingSwitchProps): ReactElement {
  return (
    <SwitchRow
      accessibilityLabel={joinLabelParts(contentProps.title, contentProps.detail)}
      isOn={isOn}
      isDisabled={isDisabled}
      style={styles.row}
      onChange={onChange}
    >
      <View style={styles.content}>
        <IconRowContent {...contentProps} />
      </View>
    </SwitchRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md },
  content: { flex: 1 },
});
