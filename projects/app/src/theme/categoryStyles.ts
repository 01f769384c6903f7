import type { ArticleSection, CityGuideSectionId, PlaceCategory } from "@leylek/shared";
import type { LucideIcon } from "lucide-react-native";
import Accessibility from "lucide-react-native/icons/accessibility";
import Armchair from "lucide-react-native/icons/armchair";
import Baby from "lucide-react-native/icons/baby";
import BookOpen from "lucide-react-native/icons/book-open";
import Candy from "lucide-react-native/icons/candy";
import Coffee from "lucide-react-native/icons/coffee";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Croissant from "lucide-react-native/icons/croissant";
import Crown from "lucide-react-native/icons/crown";
import Gem from "lucide-react-native/icons/gem";
import Gift from "lucide-react-native/icons/gift";
import Glasses from "lucide-react-native/icons/glasses";
import Hamburger from "lucide-react-native/icons/hamburger";
import Headphones from "lucide-react-native/icons/headphones";
import Hourglass from "lucide-react-native/icons/hourglass";
import Landmark from "lucide-react-native/icons/landmark";
import PawPrint from "lucide-react-native/icons/paw-print";
import Pill from "lucide-react-native/icons/pill";
import Sandwich from "lucide-react-native/icons/sandwich";
import Scale from "lucide-react-native/icons/scale";
import Shirt from "lucide-react-native/icons/shirt";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import Sparkles from "lucide-react-native/icons/sparkles";
import SquareParking from "lucide-react-native/icons/square-parking";
import Stamp from "lucide-react-native/icons/stamp";
import ToyBrick from "lucide-react-native/icons/toy-brick";
import TrainFront from "lucide-react-native/icons/train-front";
import Utensils from "lucide-react-native/icons/utensils";
import Wifi from "lucide-react-native/icons/wifi";
import Wine from "lucide-react-native/icons/wine";

import type { Hue } from "./hues";

/** The icon and color by which a category or section is recognized on every screen. */
export interface CategoryStyle {
  icon: LucideIcon;
  hue: Hue;
}

export const PLACE_CATEGORY_STYLES: Record<PlaceCategory, CategoryStyle> = {
  duty_free: { icon: ShoppingBag, hue: "pink" },
  local_gifts: { icon: Gift, hue: "teal" },
  fashion: { icon: Shirt, hue: "indigo" },
  luxury: { icon: Crown, hue: "slate" },
  accessories: { icon: Glasses, hue: "orange" },
  jewellery: { icon: Gem, hue: "purple" },
  beauty: { icon: Sparkles, hue: "pink" },
  tech: { icon: Headphones, hue: "blue" },
  books: { icon: BookOpen, hue: "blue" },
  kids: { icon: ToyBrick, hue: "red" },
  convenience: { icon: ShoppingBasket, hue: "green" },
  pharmacy: { icon: Pill, hue: "green" },
  services: { icon: ConciergeBell, hue: "brown" },
  coffee: { icon: Coffee, hue: "brown" },
  local_food: { icon: CookingPot, hue: "teal" },
  bakery: { icon: Croissant, hue: "orange" },
  fast_food: { icon: Hamburger, hue: "red" },
  restaurant: { icon: Utensils, hue: "blue" },
  grab_and_go: { icon: Sandwich, hue: "green" },
  sweets: { icon: Candy, hue: "pink" },
  bar: { icon: Wine, hue: "purple" },
};

export const ARTICLE_SECTION_STYLES: Record<ArticleSection, CategoryStyle> = {
  transport: { icon: TrainFront, hue: "blue" },
  parking: { icon: SquareParking, hue: "teal" },
  dutyfree: { icon: Gift, hue: "pink" },
  lounge: { icon: Armchair, hue: "purple" },
  facility: { icon: Wifi, hue: "orange" },
  terminal: { icon: ConciergeBell, hue: "red" },
  customs: { icon: Stamp, hue: "red" },
  children: { icon: Baby, hue: "blue" },
  pets: { icon: PawPrint, hue: "teal" },
  disability: { icon: Accessibility, hue: "purple" },
  rights: { icon: Scale, hue: "orange" },
};

export const CITY_GUIDE_STYLES: Record<CityGuideSectionId, CategoryStyle> = {
  see: { icon: Landmark, hue: "purple" },
  eat: { icon: Utensils, hue: "orange" },
  getting_to_city: ARTICLE_SECTION_STYLES.transport,
  layover_tips: { icon: Hourglass, hue: "teal" },
};
