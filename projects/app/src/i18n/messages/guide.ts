import { defineMessages } from "../defineMessages";

export const guide = defineMessages({
  title: { en: "Guide", tr: "Rehber" },
  services: { en: "Services", tr: "Hizmetler" },
  info: { en: "Info", tr: "Bilgi" },
  terminal: { en: "Terminal", tr: "Terminal" },
  cityGuide: { en: "City guide", tr: "Şehir rehberi" },
  cityGuideTitle: { en: "Istanbul on a layover", tr: "Aktarmada İstanbul" },
  cityGuideSummary: { en: "See, eat and get back in time", tr: "Gezin, tadın, vaktinde dönün" },
  map: { en: "Map", tr: "Harita" },
  showOnMap: { en: "Show on map", tr: "Haritada göster" },
  diagram: {
    en: "Terminal diagram with the numbered points",
    tr: "Numaralı noktaları gösteren terminal şeması",
  },
  mapNote: {
    en: "Positions are approximate. Follow the signs at the airport.",
    tr: "Konumlar yaklaşıktır. Havalimanındaki tabelaları izleyin.",
  },
  notFoundTitle: { en: "Page not found", tr: "Sayfa bulunamadı" },
  notFoundMessage: {
    en: "It is no longer in the guide. Another page may cover the topic now.",
    tr: "Bu sayfa artık rehberde yok. Konu başka bir sayfaya taşınmış olabilir.",
  },
  browse: { en: "Browse the guide", tr: "Rehberi aç" },
});

export const infoSummaries = defineMessages({
  customs: { en: "Allowances and the departure fee", tr: "Muafiyetler ve çıkış harcı" },
  children: { en: "Play areas, baby care, documents", tr: "Oyun alanı, bebek bakımı, belgeler" },
  pets: { en: "Cabin and hold rules", tr: "Kabinde ve uçak altında taşıma" },
  disability: { en: "Assistance and how to book it", tr: "Yardım hizmeti ve başvuru" },
  rights: { en: "Delays, cancellations, lost bags", tr: "Gecikme, iptal, kayıp bagaj" },
});
