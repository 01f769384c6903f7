import { defineMessages } from "../defineMessages";

export const settings = defineMessages({
  title: { en: "Settings", tr: "Ayarlar" },
  language: { en: "Language", tr: "Dil" },
  alerts: { en: "Alerts", tr: "Uçuş bildirimleri" },
  notifications: { en: "Notifications", tr: "Bildirimler" },
  notificationsHint: {
    en: "Only for flights that you save",
    tr: "Yalnızca kaydettiğiniz uçuşlar için",
  },
  status: { en: "Status", tr: "Durum" },
  statusHint: { en: "Boarding, landed, cancelled", tr: "Biniş, iniş, iptal" },
  gate: { en: "Gate", tr: "Kapı" },
  gateHint: { en: "When it’s announced or changes", tr: "Belli olunca veya değişince" },
  time: { en: "Time", tr: "Saat" },
  timeHint: { en: "A change of 10 minutes or more", tr: "10 dakika ve üzeri değişiklikler" },
  carousel: { en: "Baggage carousel", tr: "Bagaj bandı" },
  carouselHint: { en: "When it’s announced or changes", tr: "Belli olunca veya değişince" },
  aboutHint: { en: "Privacy, credits and version", tr: "Gizlilik, kaynaklar ve sürüm" },
});
