import { defineMessages } from "../defineMessages";

export const places = defineMessages({
  title: { en: "Shop & Dine", tr: "Mağaza & Yemek" },
  searchPlaceholder: { en: "Search by name", tr: "İsme göre ara" },
  shortSearchPlaceholder: { en: "Search", tr: "Ara" },
  nearGate: { en: "Near {{gate}}", tr: "{{gate}} yakını" },
  openNow: { en: "Open now", tr: "Şu an açık" },
  closedNow: { en: "Closed now", tr: "Şu an kapalı" },
  closed: { en: "Closed", tr: "Kapalı" },
  closesAt: { en: "Closes {{time}}", tr: "Kapanış {{time}}" },
  allDay: { en: "24 hours", tr: "24 saat" },
  everyDay: { en: "24 hours, every day", tr: "Her gün 24 saat" },
  unknownHoursHint: { en: "Ask at an information desk", tr: "Danışmaya sorabilirsiniz" },
  dutyFree: { en: "Duty-free", tr: "Duty free" },
  zone: { en: "Zone", tr: "Bölge" },
  floor: { en: "Floor", tr: "Kat" },
  nearestGate: { en: "Nearest gate", tr: "En yakın kapı" },
  locationImage: { en: "Location in the terminal", tr: "Terminaldeki konumu" },
  noResultsTitle: { en: "No places found", tr: "Sonuç bulunamadı" },
  noResultsMessage: {
    en: "Check the spelling, or try fewer filters.",
    tr: "Yazımı kontrol edin veya filtreleri azaltın.",
  },
  clearFilters: { en: "Clear filters", tr: "Filtreleri temizle" },
  otherTypeMessage: {
    en: "That name is listed under {{type}}.",
    tr: "Aradığınız isim {{type}} listesinde.",
  },
  showOtherType: { en: "Show in {{type}}", tr: "Listeye geç" },
  notFoundTitle: { en: "Place not found", tr: "Mekân bulunamadı" },
  notFoundMessage: {
    en: "It is no longer listed. It may have closed or moved.",
    tr: "Artık listede yok. Kapanmış veya taşınmış olabilir.",
  },
  browse: { en: "Browse Shop & Dine", tr: "Listeyi aç" },
});

/** The terminal areas, short enough for a chip. */
export const placeAreas = defineMessages({
  international_airside: { en: "Int’l airside", tr: "Dış hat hava tarafı" },
  international_arrivals: { en: "Arrivals airside", tr: "Geliş hava tarafı" },
  domestic_airside: { en: "Domestic airside", tr: "İç hat hava tarafı" },
  landside: { en: "Landside", tr: "Kara tarafı" },
});
