import { ARTICLE_SECTION_LABELS } from "@leylek/shared";
import Info from "lucide-react-native/icons/info";
import Plane from "lucide-react-native/icons/plane";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ARTICLE_SECTION_STYLES } from "../../theme/categoryStyles";
import TileGrid, { type Tile } from "../content/TileGrid";

const SHORTCUT_SECTIONS = ["transport", "parking", "lounge"] as const;

export default function Shortcuts(): ReactElement {
  const { t, localize } = useLocalization();
  const navigation = useAppNavigation();
  const tiles: Tile[] = [
    {
      label: t("flightList.title"),
      icon: Plane,
      hue: "red",
      onPress: () => navigation.navigate("Tabs", { screen: "Flights" }),
    },
    {
      label: t("places.title"),
      icon: ShoppingBag,
      hue: "pink",
      onPress: () => navigation.navigate("Tabs", { screen: "ShopAndDine" }),
    },
    ...SHORTCUT_SECTIONS.map((section) => ({
      ...ARTICLE_SECTION_STYLES[section],
      label: localize(ARTICLE_SECTION_LABELS[section]),
      onPress: () => navigation.navigate("Services", { section }),
    })),
    {
      label: t("guide.info"),
      icon: Info,
      hue: "orange",
      onPress: () => navigation.navigate("Info"),
    },
  ];
  return <TileGrid tiles={tiles} />;
}
