import type { Article } from "@leylek/shared";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Banknote from "lucide-react-native/icons/banknote";
import Bed from "lucide-react-native/icons/bed";
import Bus from "lucide-react-native/icons/bus";
import BusFront from "lucide-react-native/icons/bus-front";
import Car from "lucide-react-native/icons/car";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import Cigarette from "lucide-react-native/icons/cigarette";
import FileText from "lucide-react-native/icons/file-text";
import KeyRound from "lucide-react-native/icons/key-round";
import Landmark from "lucide-react-native/icons/landmark";
import Luggage from "lucide-react-native/icons/luggage";
import MoonStar from "lucide-react-native/icons/moon-star";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import Signpost from "lucide-react-native/icons/signpost";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Users from "lucide-react-native/icons/users";
import Zap from "lucide-react-native/icons/zap";

import { ARTICLE_SECTION_STYLES, type CategoryStyle } from "./categoryStyles";

/** The articles that their section's icon would misrepresent, such as taxis under a train. */
const ICONS_BY_ARTICLE_ID = new Map([
  ["ways-into-the-city", Signpost],
  ["havaist-coaches", Bus],
  ["taxis", CarTaxiFront],
  ["city-buses", BusFront],
  ["car-hire", Car],
  ["meeting-passengers", Users],
  ["parking-fees", Banknote],
  ["valet-parking", KeyRound],
  ["accessible-parking", ARTICLE_SECTION_STYLES.disability.icon],
  ["tax-refund", Banknote],
  ["choosing-a-lounge", Signpost],
  ["sleep-and-showers", Bed],
  ["luggage-storage", Luggage],
  ["health-and-pharmacies", Stethoscope],
  ["prayer-rooms", MoonStar],
  ["cash-and-post", Banknote],
  ["smoking-terraces", Cigarette],
  ["airport-museum", Landmark],
  ["finding-your-gate", Signpost],
  ["check-in-and-security", Luggage],
  ["connecting-flights", ArrowLeftRight],
  ["arriving", PlaneLanding],
  ["fast-track-and-buggies", Zap],
  ["customs-allowances", Luggage],
  ["cash-jewellery-and-phones", Banknote],
  ["flying-with-children", FileText],
  ["baggage-problems", Luggage],
]);

export function getArticleStyle({ id, section }: Article): CategoryStyle {
  const { icon, hue } = ARTICLE_SECTION_STYLES[section];
  return { icon: ICONS_BY_ARTICLE_ID.get(id) ?? icon, hue };
}
