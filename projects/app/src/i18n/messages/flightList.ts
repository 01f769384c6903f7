import { defineMessages } from "../defineMessages";

export const flightList = defineMessages({
  title: { en: "Flights", tr: "Uçuşlar" },
  departure: { en: "Departures", tr: "Giden" },
  arrival: { en: "Arrivals", tr: "Gelen" },
  international: { en: "International", tr: "Dış hatlar" },
  domestic: { en: "Domestic", tr: "İç hatlar" },
  searchPlaceholder: { en: "Flight number, airline or city", tr: "Uçuş no, havayolu veya şehir" },
  shortSearchPlaceholder: { en: "Search", tr: "Uçuş ara" },
  now: { en: "Now {{time}}", tr: "Şimdi {{time}}" },
  showEarlierDelayed: {
    en: "Earlier flights running late ({{flightCount}})",
    tr: "Önceki gecikmeli uçuşlar ({{flightCount}})",
  },
  showAllEarlier: { en: "Show all earlier flights", tr: "Önceki tüm uçuşları göster" },
  emptyTitle: { en: "No flights listed", tr: "Listelenen uçuş yok" },
  emptyMessage: {
    en: "These flights aren’t published yet. Try again shortly.",
    tr: "Bu uçuşlar henüz yayımlanmadı. Birazdan tekrar deneyin.",
  },
  refresh: { en: "Refresh", tr: "Yenile" },
  noResultsTitle: { en: "No flights found", tr: "Uçuş bulunamadı" },
  noResultsMessage: {
    en: "Search covers today and tomorrow ({{today}} and {{tomorrow}}). Your flight may use Istanbul’s other airport, Sabiha Gökçen (SAW).",
    tr: "Arama bugünü ve yarını kapsar ({{today}} ve {{tomorrow}}). Uçuşunuz İstanbul’un diğer havalimanı Sabiha Gökçen’i (SAW) kullanıyor olabilir.",
  },
  noNarrowedResultsMessage: {
    en: "Nothing matches for the day or direction you chose.",
    tr: "Seçtiğiniz gün veya yön için eşleşen uçuş yok.",
  },
  domesticOnlyMessage: {
    en: "Only international flights match, and the Domestic filter hides them.",
    tr: "Aramanız yalnızca dış hat uçuşlarıyla eşleşiyor, ancak “İç hatlar” seçili.",
  },
  internationalOnlyMessage: {
    en: "Only domestic flights match, and the International filter hides them.",
    tr: "Aramanız yalnızca iç hat uçuşlarıyla eşleşiyor, ancak “Dış hatlar” seçili.",
  },
  searchAllFlights: { en: "Search all flights", tr: "Tüm uçuşlarda ara" },
});
