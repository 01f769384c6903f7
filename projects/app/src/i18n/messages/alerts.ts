import { defineMessages } from "../defineMessages";

export const alerts = defineMessages({
  channelName: { en: "Flight alerts", tr: "Uçuş bildirimleri" },
  on: { en: "Alerts on", tr: "Bildirimler açık" },
  off: { en: "Alerts off", tr: "Bildirimler kapalı" },
  disabled: { en: "Alerts off in Settings", tr: "Bildirimler Ayarlar’da kapalı" },
  blocked: { en: "Alerts need permission", tr: "Bildirim izni gerekli" },
  pending: { en: "Alerts pending", tr: "Bildirimler beklemede" },
  unavailable: { en: "Alerts unavailable", tr: "Bildirimler kullanılamıyor" },
  onHint: { en: "Even when the app is closed", tr: "Uygulama kapalıyken de gelir" },
  offHint: { en: "You won’t hear about changes", tr: "Değişiklikler bildirilmez" },
  disabledHint: { en: "Turn on notifications in Settings", tr: "Ayarlar’dan bildirimleri açın" },
  blockedHint: {
    en: "Allow notifications to get them",
    tr: "Haber almak için bildirimlere izin verin",
  },
  pendingHint: { en: "Connecting. Not active yet", tr: "Bağlanıyor. Henüz etkin değil" },
  unavailableHint: { en: "Check the airport screens", tr: "Havalimanı ekranlarını kontrol edin" },
  bannerTitle: { en: "Notifications need permission.", tr: "Bildirimler için izin gerekli." },
  bannerMessage: {
    en: "Turn them on to hear about gate changes and delays.",
    tr: "Kapı değişikliklerini ve gecikmeleri öğrenmek için açın.",
  },
  bannerDeniedMessage: {
    en: "Allow them for Leylek in your phone’s settings to hear about gate changes and delays.",
    tr: "Kapı değişikliklerini ve gecikmeleri öğrenmek için telefon ayarlarından Leylek’e izin verin.",
  },
  enable: { en: "Turn on alerts", tr: "Bildirimleri aç" },
  openSettings: { en: "Open phone settings", tr: "Telefon ayarlarını aç" },
  explanationTitle: { en: "Know when your flight changes", tr: "Değişikliklerden haberiniz olsun" },
  explanationMessage: {
    en: "Your flight is saved. Allow notifications and we’ll tell you when its gate, time, status or carousel changes. We send nothing else.",
    tr: "Uçuşunuz kaydedildi. Bildirimlere izin verin; kapısı, saati, durumu veya bagaj bandı değişince haber verelim. Başka bir şey göndermeyiz.",
  },
  notNow: { en: "Not now", tr: "Şimdi değil" },
});
