import { defineMessages } from "../defineMessages";

export const about = defineMessages({
  title: { en: "About Leylek", tr: "Leylek hakkında" },
  version: { en: "Version {{version}}", tr: "Sürüm {{version}}" },
  independence: {
    en: "Leylek is an independent guide, not Istanbul Airport’s own app. If it ever disagrees with the airport screens or your airline, follow them.",
    tr: "Leylek bağımsız bir rehberdir, İstanbul Havalimanı’nın resmî uygulaması değildir. Bilgiler farklıysa havalimanı ekranlarını ve havayolunuzu esas alın.",
  },
  privacy: { en: "What is stored, and why", tr: "Neyi, neden saklıyoruz?" },
  phoneTitle: { en: "On your phone", tr: "Telefonunuzda" },
  phoneText: {
    en: "Your saved flights, your settings and a copy of the flight lists and guides, so that they open offline. There is no account.",
    tr: "Kayıtlı uçuşlarınız, ayarlarınız ve çevrimdışı açılabilmeleri için uçuş listeleriyle rehberlerin bir kopyası. Hesap açmanız gerekmez.",
  },
  serverTitle: { en: "On our server", tr: "Sunucumuzda" },
  serverText: {
    en: "Only while alerts are on: a random ID, your phone’s notification address, your language, alert types and the flights you follow. Each flight is deleted a day after it ends, and the rest with your last flight. Our logs hold none of this, nor your IP address.",
    tr: "Yalnızca bildirimler açıkken: rastgele bir kimlik, telefonunuzun bildirim anahtarı, diliniz, bildirim türleriniz ve takip ettiğiniz uçuşlar. Uçuşlar, tamamlandıktan bir gün sonra; diğer bilgiler ise son uçuşunuzla birlikte silinir. Bu bilgiler ve IP adresiniz sunucu günlüklerine yazılmaz.",
  },
  othersTitle: { en: "Who else is contacted", tr: "Kullanılan diğer hizmetler" },
  othersText: {
    en: "Apple or Google delivers your alerts. Mapbox is contacted only when you open a street map, with its telemetry turned off.",
    tr: "Bildirimlerinizi Apple veya Google iletir. Uygulama, Mapbox’a yalnızca bir sokak haritası açtığınızda bağlanır; kullanım raporlaması kapalıdır.",
  },
  trackingTitle: { en: "No tracking", tr: "Sizi izlemiyoruz" },
  trackingText: {
    en: "Leylek can’t see your location or your advertising ID. Ads are never personalised.",
    tr: "Leylek konumunuzu veya reklam kimliğinizi göremez. Reklamlar kişiselleştirilmez.",
  },
  privacyPolicy: { en: "Privacy policy", tr: "Gizlilik politikası" },
  credits: { en: "Credits", tr: "Kaynaklar" },
  terminalCredit: { en: "Terminal plan and places", tr: "Terminal planı ve mekânlar" },
  airportCredit: { en: "Airports and cities", tr: "Havalimanları ve şehirler" },
  airlineCredit: { en: "Airlines", tr: "Havayolları" },
  logoCredit: { en: "Airline logos", tr: "Havayolu logoları" },
  typefaceCredit: { en: "Typeface", tr: "Yazı tipi" },
  iconCredit: { en: "Icons", tr: "Simgeler" },
  creditNote: {
    en: "Each photo’s credit is shown with the photo. Airline names and logos belong to the airlines.",
    tr: "Her fotoğrafın künyesi altında yer alır. Havayolu adları ve logoları ilgili havayollarına aittir.",
  },
});
