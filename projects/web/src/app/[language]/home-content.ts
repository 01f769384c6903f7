import { BellRing, Coffee, Route } from "lucide-react";

export const HOME_CONTENT = {
  title: { en: "Istanbul Airport at a glance", tr: "Bir bakışta İstanbul Havalimanı" },
  summary: {
    en: "Live flights and a terminal guide in one app, with no account.",
    tr: "Canlı uçuşlar ve terminal rehberi tek uygulamada. Hesap gerekmez.",
  },
  features: [
    {
      icon: BellRing,
      text: {
        en: "Get an alert when your gate or time changes",
        tr: "Kapı veya saat değişince bildirim alın",
      },
    },
    {
      icon: Route,
      text: {
        en: "See the way to your gate, and how long it takes",
        tr: "Kapınıza giden yolu ve yürüme süresini görün",
      },
    },
    {
      icon: Coffee,
      text: {
        en: "Find cafés, shops and the way into the city",
        tr: "Kafeleri, mağazaları ve şehre ulaşım yollarını bulun",
      },
    },
  ],
  sharedFlightTitle: { en: "Following someone’s flight?", tr: "Birinin uçuşunu mu izliyorsunuz?" },
  sharedFlightMessage: {
    en: "Open the whole link that they sent you. It works without the app.",
    tr: "Size gönderilen bağlantının tamamını açın. Uygulama gerekmez.",
  },
  openApp: { en: "Open the Leylek app", tr: "Leylek uygulamasını aç" },
  staffSignIn: { en: "Staff sign-in", tr: "Personel girişi" },
};
