import type {
  ArticleSection,
  Language,
  LocalizedText,
  PlaceCategory,
  PlaceType,
  Side,
  Zone,
} from "../models";
import type { TerminalArea } from "../terminal";

export const PLACE_TYPE_LABELS: Record<PlaceType, LocalizedText> = {
  shop: { en: "Shops", tr: "Mağazalar" },
  dining: { en: "Dining", tr: "Yeme içme" },
};

export const CATEGORY_LABELS: Record<PlaceCategory, LocalizedText> = {
  duty_free: { en: "Duty-free", tr: "Duty free" },
  local_gifts: { en: "Local gifts", tr: "Yöresel hediyelik" },
  fashion: { en: "Fashion", tr: "Moda" },
  luxury: { en: "Luxury", tr: "Lüks" },
  accessories: { en: "Accessories", tr: "Aksesuar" },
  jewellery: { en: "Jewellery & watches", tr: "Mücevher ve saat" },
  beauty: { en: "Beauty", tr: "Kozmetik" },
  tech: { en: "Tech", tr: "Teknoloji" },
  books: { en: "Books", tr: "Kitap" },
  kids: { en: "Kids", tr: "Çocuk" },
  convenience: { en: "Convenience", tr: "Market" },
  pharmacy: { en: "Pharmacy", tr: "Eczane" },
  services: { en: "Services", tr: "Hizmetler" },
  coffee: { en: "Coffee", tr: "Kahve" },
  local_food: { en: "Local food", tr: "Türk mutfağı" },
  bakery: { en: "Bakery", tr: "Fırın" },
  fast_food: { en: "Fast food", tr: "Fast food" },
  restaurant: { en: "Restaurant", tr: "Restoran" },
  grab_and_go: { en: "Grab & go", tr: "Al götür" },
  sweets: { en: "Sweets", tr: "Tatlı" },
  bar: { en: "Bar", tr: "Bar" },
};

export const ZONE_LABELS: Record<Zone, LocalizedText> = {
  bosphorus: { en: "Bosphorus zone", tr: "Boğaz bölgesi" },
  pier_a: { en: "Pier A", tr: "A iskelesi" },
  pier_b: { en: "Pier B", tr: "B iskelesi" },
  piers_a_b: { en: "Piers A–B", tr: "A–B iskeleleri" },
  gates_c: { en: "C gates", tr: "C kapıları" },
  pier_d: { en: "Pier D", tr: "D iskelesi" },
  gates_e: { en: "E gates", tr: "E kapıları" },
  pier_f: { en: "Pier F", tr: "F iskelesi" },
  international: { en: "International departures", tr: "Dış hatlar gidiş" },
  international_arrivals: { en: "International arrivals", tr: "Dış hatlar geliş" },
  pier_g: { en: "Pier G (domestic)", tr: "G iskelesi (iç hatlar)" },
  domestic: { en: "Domestic departures", tr: "İç hatlar gidiş" },
  departures_hall: { en: "Departures hall", tr: "Giden yolcu salonu" },
  arrivals_hall: { en: "Arrivals hall", tr: "Gelen yolcu salonu" },
  plaza: { en: "Plaza", tr: "Plaza" },
  landside: { en: "Public area", tr: "Genel alan" },
};

export const AREA_LABELS: Record<TerminalArea, LocalizedText> = {
  international_airside: { en: "International airside", tr: "Dış hatlar hava tarafı" },
  international_arrivals: ZONE_LABELS.international_arrivals,
  domestic_airside: { en: "Domestic airside", tr: "İç hatlar hava tarafı" },
  landside: { en: "Landside", tr: "Kara tarafı" },
};

export const SIDE_LABELS: Record<Side, LocalizedText> = {
  airside: { en: "Airside", tr: "Hava tarafı" },
  landside: AREA_LABELS.landside,
};

export const ARTICLE_SECTION_LABELS: Record<ArticleSection, LocalizedText> = {
  transport: { en: "Transport", tr: "Ulaşım" },
  parking: { en: "Parking", tr: "Otopark" },
  dutyfree: { en: "Duty-free", tr: "Duty free" },
  lounge: { en: "Lounges", tr: "Özel salonlar" },
  facility: { en: "Facilities", tr: "Olanaklar" },
  terminal: { en: "Terminal services", tr: "Terminal hizmetleri" },
  customs: { en: "Customs and duty stamp", tr: "Gümrük ve harç pulu" },
  children: { en: "Travelling with children", tr: "Çocuklarla seyahat" },
  pets: { en: "Pets", tr: "Evcil hayvanlar" },
  disability: { en: "Reduced mobility", tr: "Hareket kısıtlılığı" },
  rights: { en: "Passenger rights", tr: "Yolcu hakları" },
};

const FLOOR_LABELS = new Map<number, LocalizedText>([
  [-2, { en: "Transport", tr: "Ulaşım" }],
  [0, { en: "Arrivals", tr: "Gelen yolcu" }],
  [1, { en: "Arrival gates", tr: "Geliş kapıları" }],
  [2, { en: "Departures", tr: "Giden yolcu" }],
]);

/** Returns "2 · Departures", or the number alone for a floor without a name. */
export function formatFloor(floor: number, language: Language): string {
  const label = FLOOR_LABELS.get(floor);
  return label ? `${floor} · ${label[language]}` : String(floor);
}

/** Monday first, as in `Place.hours`. */
export const WEEKDAY_LABELS: readonly Record<"long" | "short", LocalizedText>[] = [
  { long: { en: "Monday", tr: "Pazartesi" }, short: { en: "Mon", tr: "Pzt" } },
  { long: { en: "Tuesday", tr: "Salı" }, short: { en: "Tue", tr: "Sal" } },
  { long: { en: "Wednesday", tr: "Çarşamba" }, short: { en: "Wed", tr: "Çar" } },
  { long: { en: "Thursday", tr: "Perşembe" }, short: { en: "Thu", tr: "Per" } },
  { long: { en: "Friday", tr: "Cuma" }, short: { en: "Fri", tr: "Cum" } },
  { long: { en: "Saturday", tr: "Cumartesi" }, short: { en: "Sat", tr: "Cts" } },
  { long: { en: "Sunday", tr: "Pazar" }, short: { en: "Sun", tr: "Paz" } },
];
