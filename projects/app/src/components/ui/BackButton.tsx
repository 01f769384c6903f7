import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import IconButton from "./IconButton";

export default function BackButton(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <IconButton
      icon={ChevronLeft}
      accessibilityLabel={t("common.back")}
      onPress={() => navigation.goBack()}
    />
  );
}
