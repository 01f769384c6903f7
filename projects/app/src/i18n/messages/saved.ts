import { defineMessages } from "../defineMessages";

export const saved = defineMessages({
  tab: { en: "Saved", tr: "Kayıtlı" },
  title: { en: "Saved flights", tr: "Kayıtlı uçuşlar" },
  usage: { en: "{{flightCount}} of {{limit}}", tr: "{{flightCount}} / {{limit}}" },
  usageNote: {
    en: "Flights saved: {{flightCount}}\u00A0of\u00A0{{limit}}",
    tr: "Kayıtlı uçuş: {{flightCount}}/{{limit}}",
  },
  past: { en: "Past", tr: "Geçmiş" },
  removalNote: {
    en: "Swipe left to delete a flight. Past flights are removed after a day.",
    tr: "Bir uçuşu silmek için sola kaydırın. Geçmiş uçuşlar bir gün sonra kaldırılır.",
  },
  // The direction comes first, because a row truncates the end of its title.
  departure: { en: "To {{city}}", tr: "Gidiş: {{city}}" },
  arrival: { en: "From {{city}}", tr: "Geliş: {{city}}" },
  save: { en: "Save", tr: "Kaydet" },
  isSaved: { en: "Saved", tr: "Kayıtlı" },
  unsave: { en: "Saved, tap to unsave", tr: "Kayıtlı, kaldırmak için dokunun" },
  delete: { en: "Delete", tr: "Sil" },
  removed: { en: "{{flightNumber}} removed", tr: "{{flightNumber}} kaldırıldı" },
  undo: { en: "Undo", tr: "Geri al" },
  listFull: { en: "Saved list is full", tr: "Kayıtlı uçuş listesi dolu" },
  viewList: { en: "View list", tr: "Listeyi aç" },
  writeFailed: {
    en: "Couldn’t save that change. Free up some space on your phone and try again.",
    tr: "Değişiklik kaydedilemedi. Telefonunuzda yer açıp tekrar deneyin.",
  },
  emptyTitle: { en: "No saved flights", tr: "Kayıtlı uçuş yok" },
  emptyMessage: {
    en: "Save a flight to see it offline and hear when it changes.",
    tr: "Kaydettiğiniz uçuşu internet yokken de görür, değişiklikleri hemen öğrenirsiniz.",
  },
});
