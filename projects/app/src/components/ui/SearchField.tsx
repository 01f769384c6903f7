import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ComponentRef, ReactElement, Ref } from "react";
import { type StyleProp, TextInput, View, type ViewStyle } from "react-native";

import { useLocalization } from "../../i18n/useLocalization";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/layout";
import { getMaxFontScale, TEXT_STYLES } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  value: string;
  placeholder: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export default function SearchField({
  value,
  placeholder,
  accessibilityLabel = placeholder,
  style,
  ref,
  onChangeText,
  onFocus,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <View style={[styles.field, value === "" && styles.emptyField, style]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        ref={ref}
        role="searchbox"
        accessibilityLabel={accessibilityLabel}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={getMaxFontScale("field")}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChangeText}
        onFocus={onFocus}
      />
      {value !== "" && (
        <Touchable
          accessibilityLabel={t("common.clearSearch")}
          style={styles.clearButton}
          onPress={() => onChangeText("")}
        >
          <Icon icon={X} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlFill,
  },
  emptyField: { paddingRight: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    color: colors.textPrimary,
    fontFamily: TEXT_STYLES.field.fontFamily,
    fontSize: TEXT_STYLES.field.fontSize,
  },
  clearButton: { alignItems: "center", justifyContent: "center" },
}));
