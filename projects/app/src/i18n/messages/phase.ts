import { defineMessages } from "../defineMessages";

export const phase = defineMessages({
  tonightTitle: { en: "Tonight, after midnight", tr: "Bu gece yarısından sonra" },
  longDelayTitle: { en: "Delayed by {{duration}}", tr: "{{duration}} gecikmeli" },
  checkInTitle: { en: "Check-in counters {{counters}}", tr: "Check-in kontuarı {{counters}}" },
  checkInOpenTitle: { en: "Check-in has opened", tr: "Check-in başladı" },
  awaitingGateTitle: { en: "Waiting for the gate", tr: "Kapı bilgisi bekleniyor" },
  gateTitle: { en: "Leaves from gate {{gate}}", tr: "Kalkış kapısı {{gate}}" },
  goToGateTitle: { en: "Go to gate {{gate}}", tr: "{{gate}} kapısına gidin" },
  gateChangedTitle: { en: "The gate has changed", tr: "Kapı değişti" },
  boardingTitle: { en: "Boarding at gate {{gate}}", tr: "Biniş başladı: kapı\u00A0{{gate}}" },
  lastCallTitle: { en: "Last call at gate {{gate}}", tr: "Son çağrı: kapı\u00A0{{gate}}" },
  gateClosedTitle: { en: "Boarding has ended", tr: "Biniş sona erdi" },
  departedTitle: { en: "This flight has left", tr: "Uçak kalktı" },
  dueTitle: { en: "Due to land at {{time}}", tr: "Beklenen iniş {{time}}" },
  transferTitle: { en: "Follow the transfer signs", tr: "Aktarma tabelalarını izleyin" },
  landedTitle: { en: "Landed in Istanbul", tr: "Uçak İstanbul’a indi" },
  carouselTitle: { en: "Bags at carousel {{carousel}}", tr: "Bagaj bandı {{carousel}}" },
  cancelledTitle: { en: "This flight is cancelled", tr: "Uçuş iptal edildi" },
  divertedTitle: { en: "This flight was diverted", tr: "Uçuş yönlendirildi" },
  noUpdateTitle: { en: "Status unknown", tr: "Uçuşun durumu bilinmiyor" },

  checkInDeadline: {
    en: "Check-in usually closes at {{time}}.",
    tr: "Check-in kapanış saati genellikle {{time}}.",
  },
  checkInDeadlineAtCounters: {
    en: "Check-in at {{counters}} usually closes at {{time}}.",
    tr: "{{counters}} kontuarının kapanış saati genellikle {{time}}.",
  },
  checkInNotExtended: { en: "The delay doesn’t extend it.", tr: "Gecikme bu süreyi uzatmaz." },
  gateDeadline: {
    en: "Be at the gate by\u00A0{{time}}",
    tr: "Kapıda olun: en\u00A0geç\u00A0{{time}}",
  },
  goToGateNow: { en: "Go to the gate now", tr: "Hemen kapıya gidin" },
  findGateNow: {
    en: "Find your gate on the airport screens now",
    tr: "Kapınızı hemen havalimanı ekranlarından öğrenin",
  },
  walkEstimate: { en: "est. walk {{duration}}", tr: "tahmini yürüyüş {{duration}}" },
  pickupEstimate: {
    en: "In the arrivals hall around {{window}}",
    tr: "Gelen yolcu salonuna tahmini çıkış {{window}}",
  },
  longDelayAdvice: {
    en: "The time may change again. Watch for updates.",
    tr: "Saat yeniden değişebilir. Duyuruları takip edin.",
  },
  inboundAdvice: {
    en: "After landing, follow the transfer signs.",
    tr: "İnişten sonra aktarma tabelalarını izleyin.",
  },
  onwardAdvice: {
    en: "You’re connecting: follow the transfer signs.",
    tr: "Bu uçuş için aktarma tabelalarını izleyin.",
  },
  throughBaggage: {
    en: "Bags usually go straight on to {{city}}.",
    tr: "Bagajınız genellikle {{city}} uçuşuna aktarılır.",
  },
  customsBaggage: {
    en: "Ask the airline whether to collect your bags here for customs.",
    tr: "Bagajınızı gümrük için burada alıp almayacağınızı havayoluna sorun.",
  },
  customsCarousel: {
    en: "If so, use carousel {{carousel}}.",
    tr: "Almanız gerekirse bagaj bandı: {{carousel}}.",
  },
  missedAdvice: {
    en: "If you missed it, go to your airline’s desk.",
    tr: "Uçağı kaçırdıysanız havayolunuzun bankosuna gidin.",
  },
  cancelledAdvice: {
    en: "Ask the airline to rebook or refund it.",
    tr: "Başka bir uçuş veya iade için havayoluna başvurun.",
  },
  divertedAdvice: {
    en: "It was sent to another airport. Ask the airline what happens next.",
    tr: "Uçak başka bir havalimanına yönlendirildi. Ayrıntılar için havayoluna başvurun.",
  },
  noUpdateAdvice: {
    en: "See the airport screens or ask the airline.",
    tr: "Havalimanı ekranlarına bakın veya havayoluna sorun.",
  },
  previousGateOnAnotherPier: {
    en: "It was {{value}}, on another pier.",
    tr: "Önceki: {{value}} (başka bir iskelede).",
  },
  rescheduled: {
    en: "Rescheduled from {{date}}\u00A0{{time}}",
    tr: "Uçuş saati değişti. Önceki: {{date}}\u00A0{{time}}",
  },
  departureNight: {
    en: "{{evening}} night, in the early hours of {{morning}}",
    tr: "{{evening}} gecesi, {{morning}} gününün ilk saatlerinde",
  },

  tonight: { en: "Tonight", tr: "Bu gece" },
  departureCountdown: { en: "Departs in {{duration}}", tr: "Kalkışa {{duration}}" },
  arrivalCountdown: { en: "Lands in {{duration}}", tr: "İnişe {{duration}}" },
  onwardGate: { en: "Next gate", tr: "Sonraki kapı" },
  previousValue: { en: "was {{value}}", tr: "önceki {{value}}" },

  progress: {
    en: "Step {{stepNumber}} of {{stepCount}}: {{step}}",
    tr: "Adım {{stepNumber}}/{{stepCount}}: {{step}}",
  },
  checkInStep: { en: "Check-in", tr: "Check-in" },
  gateStep: { en: "Go to gate", tr: "Kapı" },
  boardingStep: { en: "Boarding", tr: "Biniş" },
  departedStep: { en: "Departed", tr: "Kalkış" },
  expectedStep: { en: "Expected", tr: "Bekleniyor" },
  landedStep: { en: "Landed", tr: "İniş" },
  transferStep: { en: "Transfer", tr: "Aktarma" },
  baggageStep: { en: "Baggage", tr: "Bagaj" },
});
