import { defineMessages } from "../defineMessages";

export const journey = defineMessages({
  departureTips: { en: "Before you fly", tr: "Uçuştan önce" },

  passportControl: { en: "Passport control", tr: "Pasaport kontrolü" },
  domesticSecurity: { en: "Domestic security", tr: "Güvenlik kontrolü" },
  routeDescription: {
    en: "Route: {{checkpoint}} to gate {{gate}}",
    tr: "Güzergâh: {{checkpoint}}, ardından kapı {{gate}}",
  },
  walk: { en: "Estimated walk", tr: "Tahmini yürüyüş" },
  gateDeadline: { en: "Be there by", tr: "En geç" },
  pierOnly: {
    en: "Gate {{gate}} isn’t on this map, so the route goes to the last of the {{pier}} gates. Follow the signs.",
    tr: "{{gate}} kapısı bu haritada yok; güzergâh {{pier}} kapılarının sonuna kadar çizildi. Tabelaları izleyin.",
  },

  nearGate: { en: "Near your gate", tr: "Kapınıza yakın" },
  distance: { en: "About {{meters}} m", tr: "~{{meters}} m" },
  nearGateFilter: { en: "Near your gate · {{gate}}", tr: "Kapınıza yakın · {{gate}}" },

  pickupTitle: { en: "In the arrivals hall · estimate", tr: "Gelen yolcu salonuna tahmini çıkış" },
  internationalPickup: {
    en: "Usually {{duration}} after landing, with passport control and baggage.",
    tr: "Pasaport kontrolü ve bagaj, inişten sonra genellikle {{duration}} sürer.",
  },
  domesticPickup: {
    en: "Usually {{duration}} after landing, with baggage.",
    tr: "Yürüyüş ve bagaj, inişten sonra genellikle {{duration}} sürer.",
  },
  parkingLink: { en: "Where to park and meet", tr: "Otopark ve buluşma yeri" },
  parkingDetail: { en: "If you’re picking someone up", tr: "Yolcu karşılayacaksanız" },
  transportDetail: { en: "Metro, coaches and taxis", tr: "Metro, otobüs ve taksi" },
  transportLink: { en: "Transport into the city", tr: "Şehre ulaşım" },

  laterFlights: { en: "Other flights to {{city}}", tr: "Diğer {{city}} uçuşları" },
  rebookingAdvice: {
    en: "Only your airline can move you to another flight.",
    tr: "Başka bir uçuşa geçişi yalnızca havayolunuz yapabilir.",
  },
  noLaterFlights: {
    en: "None is listed for today or tomorrow. Your airline may offer another route.",
    tr: "Bugün ve yarın için başka uçuş görünmüyor. Havayolunuz farklı bir güzergâh önerebilir.",
  },
  laterFlightsOffline: {
    en: "Connect to the internet to see other flights.",
    tr: "Diğer uçuşları görmek için internete bağlanın.",
  },
  rightsLink: { en: "Rights that may apply", tr: "Hangi haklarınız olabilir?" },
  rightsDetail: {
    en: "Refunds, meals and compensation",
    tr: "İade, ikram ve tazminat",
  },

  estimateNotice: {
    en: "Your boarding pass and the airport screens always override these estimates.",
    tr: "Süreler tahminidir; biniş kartınız ve havalimanı ekranları esastır.",
  },
});
