import { defineMessages } from "../defineMessages";

export const connection = defineMessages({
  question: { en: "Is this a connection?", tr: "Bu bir aktarma mı?" },
  questionDetail: {
    en: "{{arrival}}, then {{departure}}. We’ll check your time in between.",
    tr: "{{arrival}}, ardından {{departure}}. Sürenin yetip yetmediğine bakalım.",
  },
  one_booking: { en: "Yes, on one booking", tr: "Evet, tek rezervasyon" },
  separate_tickets: { en: "Yes, on separate tickets", tr: "Evet, ayrı biletler" },
  not_connecting: { en: "No, not a connection", tr: "Hayır, aktarma değil" },
  homeQuestion: { en: "Changing planes here?", tr: "Aktarma mı yapıyorsunuz?" },
  homeQuestionDetail: { en: "See if you have enough time", tr: "Süreniz yetiyor mu, öğrenin" },
  change: { en: "Change", tr: "Değiştir" },

  title: { en: "Your connection", tr: "Aktarmanız" },
  sufficient: { en: "Comfortable", tr: "Rahat" },
  marginal: { en: "Tight", tr: "Vakit dar" },
  insufficient: { en: "At risk", tr: "Riskli" },
  unconfirmed: { en: "Can’t confirm", tr: "Doğrulanamıyor" },

  // The no-break spaces make a headline wrap between its phrases on a small phone.
  surplus: { en: "{{duration}} to\u00A0spare", tr: "{{duration}} pay\u00A0var" },
  possibleSurplus: {
    en: "Up to {{duration}} to\u00A0spare",
    tr: "En çok {{duration}} pay\u00A0var",
  },
  noSurplus: { en: "No time to spare", tr: "Hiç pay yok" },
  deficit: { en: "{{duration}} short", tr: "{{duration}} eksik" },
  possibleDeficit: {
    en: "If every step is slow, you’ll be {{duration}} short.",
    tr: "Her adım uzun sürerse {{duration}} geç kalırsınız.",
  },
  riskNotice: { en: "Your connection is at risk. {{advice}}", tr: "Aktarmanız riskli. {{advice}}" },
  deficitAdvice: {
    en: "Tell the cabin crew, or go to your airline’s transfer desk.",
    tr: "Kabin ekibine haber verin veya havayolunuzun aktarma bankosuna gidin.",
  },
  landsAfterDeparture: {
    en: "You land after {{flightNumber}}\u00A0leaves",
    tr: "{{flightNumber}} siz inmeden kalkıyor",
  },
  cancelled: { en: "{{flightNumber}} is\u00A0cancelled", tr: "{{flightNumber}} iptal\u00A0edildi" },
  diverted: { en: "{{flightNumber}} was\u00A0diverted", tr: "{{flightNumber}} yönlendirildi" },
  rebookingAdvice: {
    en: "Ask your airline to rebook your journey.",
    tr: "Yolculuğunuzun yeniden düzenlenmesi için havayolunuza başvurun.",
  },
  gate_closed: {
    en: "Boarding for {{flightNumber}} has ended",
    tr: "{{flightNumber}} için biniş sona erdi",
  },
  last_call: { en: "Last call for {{flightNumber}}", tr: "{{flightNumber}} için son\u00A0çağrı" },
  deadline_passed: {
    en: "It’s past the time to be at the gate for {{flightNumber}}",
    tr: "{{flightNumber}} için kapıda olma saati geçti",
  },
  boardingAdvice: {
    en: "If you’re not on board, go to the gate now. If you can’t, go to your airline’s transfer desk.",
    tr: "Uçağa binmediyseniz hemen kapıya gidin. Yetişemiyorsanız havayolunuzun aktarma bankosuna başvurun.",
  },
  staleNote: { en: "may be out of date", tr: "güncel olmayabilir" },
  staleAdvice: {
    en: "There’s no recent update for {{flightNumber}}, so these times may have changed.",
    tr: "{{flightNumber}} için güncel bilgi yok; saatler değişmiş olabilir.",
  },

  landing_to_transfer: { en: "Landing to transfer point", tr: "İnişten aktarma noktasına" },
  passport_control: { en: "Passport control", tr: "Pasaport kontrolü" },
  transfer_security: { en: "Transfer security", tr: "Güvenlik kontrolü" },
  walk: { en: "Walk to gate {{gate}}", tr: "{{gate}} kapısına yürüyüş" },
  walkToUnknownGate: { en: "Walk (gate not yet announced)", tr: "Yürüyüş (kapı belli değil)" },
  gate_lead: { en: "At the gate by {{time}}", tr: "Kapıda olun: en geç {{time}}" },
  required: { en: "You need about", tr: "Gereken süre" },
  available: { en: "You have", tr: "Süreniz" },

  separateTicketsTitle: { en: "Allow about {{duration}}", tr: "Yaklaşık {{duration}} ayırın" },
  separateTicketsWarning: {
    en: "Your layover is only {{duration}}, which may not be enough.",
    tr: "Aktarma süreniz yalnızca {{duration}}; yetmeyebilir.",
  },
  separateTicketsAdvice: {
    en: "On separate tickets you collect your bags and check in again. From abroad, that means entering Türkiye: check whether you need a visa.",
    tr: "Ayrı biletlerde bagajınızı alıp yeniden check-in yaparsınız. Yurt dışından geliyorsanız Türkiye’ye giriş yapacağınız için vize kuralları geçerlidir.",
  },
  laterFlightsDetail: { en: "In case you need to rebook", tr: "Uçuş değişikliği gerekirse" },
  cityTime: { en: "About {{duration}} in the city", tr: "Şehirde ~{{duration}}" },
  longLayover: { en: "A long wait", tr: "Aktarma süreniz uzun" },
  layoverTips: { en: "Read the layover tips", tr: "Aktarma önerilerini okuyun" },
});

export const connectionAnswer = defineMessages({
  one_booking: { en: "On one booking", tr: "Tek rezervasyon" },
  separate_tickets: { en: "On separate tickets", tr: "Ayrı biletler" },
  not_connecting: {
    en: "Not a connection: {{arrival}} and {{departure}}",
    tr: "Aktarma değil: {{arrival}} ve {{departure}}",
  },
});
