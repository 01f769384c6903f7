import { defineMessages } from "../defineMessages";

export const alerts = defineMessages({
  channelName: { en: "Flight alerts", tr: "Uçuş bildirimleri" },
  on: { en: "Alerts on", tr: "Bildirimler açık" },
  off: { en: "Alerts off", tr: "Bildirimler kapalı" },
  blocked: { en: "Alerts paused", tr: "Bildirimler duraklatıldı" },
  pending: { en: "Alerts pending", tr: "Bildirimler beklemede" },
  unavailable: { en: "Alerts unavailable", tr: "Bildirimler kullanılamıyor" },
  onHint: {
    en: "You’ll hear about changes, even with the app closed.",
    tr: "Uygulama kapalıyken de değişiklikleri haber veririz.",
  },
  offHint: {
    en: "You won’t hear about changes to this flight.",
    tr: "Bu uçuştaki değişiklikler bildirilmez.",
  },
  blockedHint: {
    en: "They start when notifications are turned on.",
    tr: "Bildirimleri açtığınızda başlar.",
  },
  pendingHint: {
    en: "Not active yet. They start when the app is open and online.",
    tr: "Henüz etkin değil. Uygulama açıkken bağlantı kurulunca başlar.",
  },
  unavailableHint: {
    en: "We can’t send alerts for this flight. Check the airport screens.",
    tr: "Bu uçuş için bildirim gönderemiyoruz. Havalimanı ekranlarını kontrol edin.",
  },
  bannerTitle: { en: "Notifications are off.", tr: "Bildirimler kapalı." },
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
  explanationTitle: { en: "Stop watching the screens", tr: "Gözünüz ekranlarda kalmasın" },
  explanationMessage: {
    en: "Your flight is saved. Allow notifications and we’ll tell you when its gate, time, status or carousel changes. We send nothing else.",
    tr: "Uçuşunuz kaydedildi. Bildirimlere izin verin; kapısı, saati, durumu veya bagaj bandı değişince haber verelim. Başka bir şey göndermeyiz.",
  },
  notNow: { en: "Not now", tr: "Şimdi değil" },
});
