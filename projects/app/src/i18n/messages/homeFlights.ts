import { defineMessages } from "../defineMessages";

export const homeFlights = defineMessages({
  tab: { en: "Home", tr: "Ana sayfa" },
  airport: { en: "Istanbul Airport", tr: "İstanbul Havalimanı" },
  findFlight: { en: "Find a flight", tr: "Uçuş ara" },
  emptyTitle: {
    en: "Save a flight to follow it here",
    tr: "Takip için uçuşunuzu kaydedin",
  },
  emptyMessage: {
    en: "Gate, time and status at a glance",
    tr: "Kapı, saat ve durum tek bakışta",
  },
  seeAll: {
    en: "All saved flights ({{flightCount}})",
    tr: "Tüm kayıtlı uçuşlar ({{flightCount}})",
  },
});
