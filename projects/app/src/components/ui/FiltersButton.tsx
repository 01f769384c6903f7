import ChevronUp from "lucide-react-native/icons/chevron-up";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { joinLabelParts } from "../../lib/joinText";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { RADIUS, SPACING } from "../../theme/layout";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export interface FilterLabels {
  title: string | null;
  detail?: string | null;
}

interface FiltersButtonProps {
  /** Null leaves only the icon. */
  labels: FilterLabels | null;
  isExpanded: boolean;
  onPress: () => void;
}

export default function FiltersButton({
  labels,
  isExpanded,
  onPress,
}: FiltersButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Touchable
      accessibilityLabel={joinLabelParts(t("common.filters"), labels?.title, labels?.detail)}
      aria-expanded={isExpanded}
      style={styles.button}
      onPress={onPress}
    >
      {labels && (
        <View>
          <AppText variant="control" color="accent">
            {labels.title}
          </AppText>
          {labels.detail ? (
            <AppText variant="notice" color="textSecondary" style={styles.detail}>
              {labels.detail}
            </AppText>
          ) : null}
        </View>
      )}
      <Icon icon={isExpanded ? ChevronUp : SlidersHorizontal} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  detail: { marginTop: -SPACING.xs },
}));
