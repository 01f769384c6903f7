import type { ReactElement } from "react";

import { joinLabelParts } from "../../lib/joinText";
import SwitchRow from "../ui/SwitchRow";
import SettingLabel, { type SettingLabelProps } from "./SettingLabel";

interface SettingSwitchProps extends SettingLabelProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export default function SettingSwitch({
  isOn,
  isDisabled,
  onChange,
  ...labelProps
}: SettingSwitchProps): ReactElement {
  return (
    <SwitchRow
      accessibilityLabel={joinLabelParts(labelProps.title, labelProps.hint)}
      isOn={isOn}
      isDisabled={isDisabled}
      onChange={onChange}
    >
      <SettingLabel {...labelProps} />
    </SwitchRow>
  );
}
