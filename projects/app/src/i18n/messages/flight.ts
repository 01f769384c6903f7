import { defineMessages } from "../defineMessages";

export const flight = defineMessages({
  screenTitle: { en: "Flight", tr: "Uçuş" },
  departs: { en: "Departs", tr: "Kalkış" },
  arrives: { en: "Arrives", tr: "Varış" },
  departure: { en: "Departure", tr: "Kalkış" },
  arrival: { en: "Arrival", tr: "Varış" },
  scheduledAt: { en: "Scheduled {{time}}", tr: "Planlanan {{time}}" },
  checkIn: { en: "Check-in", tr: "Kontuar" },
  gate: { en: "Gate", tr: "Kapı" },
  carousel: { en: "Carousel", tr: "Bant" },
  notAnnounced: { en: "Not yet announced", tr: "Henüz belli değil" },
  operatedBy: { en: "Operated by {{airline}}", tr: "Uçuşu yapan: {{airline}}" },
  operatingFlight: { en: "Operated as", tr: "Asıl uçuş" },
  codeshares: { en: "Also sold as", tr: "Ortak uçuş numaraları" },
  newGate: { en: "New gate {{value}}.", tr: "Yeni kapı {{value}}." },
  newCarousel: { en: "New carousel {{value}}.", tr: "Yeni bagaj bandı {{value}}." },
  previousValue: { en: "It was {{value}}.", tr: "Önceki: {{value}}." },
  mainTerminal: { en: "Main terminal", tr: "Ana terminal" },
  updatedAt: { en: "Updated {{time}}", tr: "Güncelleme {{time}}" },
  share: { en: "Share", tr: "Paylaş" },
  notFoundTitle: { en: "Flight not found", tr: "Uçuş bulunamadı" },
  notFoundMessage: {
    en: "Flights are kept for two days. Search for the flight number to find the next one.",
    tr: "Uçuşlar iki gün saklanır. Sonraki seferi bulmak için uçuş numarasıyla arayın.",
  },
  findFlight: { en: "Find a flight", tr: "Uçuş bul" },
});
