import { defineMessages } from "../defineMessages";

export const common = defineMessages({
  back: { en: "Back", tr: "Geri" },
  retry: { en: "Retry", tr: "Tekrar dene" },
  loading: { en: "Loading", tr: "Yükleniyor" },
  clearSearch: { en: "Clear search", tr: "Aramayı temizle" },
  filters: { en: "Filters", tr: "Filtreler" },
  all: { en: "All", tr: "Tümü" },
  seeAll: { en: "See all", tr: "Tümünü gör" },
  yesterday: { en: "Yesterday", tr: "Dün" },
  today: { en: "Today", tr: "Bugün" },
  tomorrow: { en: "Tomorrow", tr: "Yarın" },
  istanbul: { en: "Istanbul", tr: "İstanbul" },
  istanbulTime: { en: "Istanbul time", tr: "İstanbul saati" },
  offline: { en: "You’re offline.", tr: "Çevrimdışısınız." },
  offlineContent: {
    en: "Showing saved information.",
    tr: "Kayıtlı bilgiler gösteriliyor.",
  },
  staleFlights: { en: "Check the airport screens.", tr: "Havalimanı ekranlarını kontrol edin." },
  lastUpdated: { en: "Last updated {{time}}", tr: "Son güncelleme {{time}}" },
  neverUpdated: {
    en: "Live flight data isn’t available yet.",
    tr: "Canlı uçuş bilgisi henüz alınamadı.",
  },
  noConnectionTitle: { en: "No connection", tr: "Bağlantı yok" },
  noConnectionMessage: {
    en: "On the airport Wi-Fi, you may need to sign in first.",
    tr: "Havalimanı Wi-Fi ağındaysanız önce giriş yapmanız gerekebilir.",
  },
  errorTitle: { en: "Something went wrong", tr: "Bir sorun oluştu" },
  errorMessage: {
    en: "Nothing on your phone was lost. Try again, and check the airport screens meanwhile.",
    tr: "Telefonunuzdaki bilgiler kaybolmadı. Tekrar deneyin, bu sırada havalimanı ekranlarını kontrol edin.",
  },
});
