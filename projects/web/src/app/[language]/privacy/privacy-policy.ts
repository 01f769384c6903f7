import { Bell, Globe, MapIcon, Megaphone, Server, Smartphone, Trash2 } from "lucide-react";

export const PRIVACY_POLICY = {
  title: { en: "Privacy policy", tr: "Gizlilik politikası" },
  summary: {
    en: "Leylek has no accounts, no analytics and no tracking. It never asks for your name, email address or location.",
    tr: "Leylek’te hesap, analiz aracı veya takip yoktur. Adınız, e-posta adresiniz veya konumunuz hiçbir zaman istenmez.",
  },
  revision: { en: "Last updated 9 January 2027", tr: "Son güncelleme 9 Ocak 2027" },
  sections: [
    {
      icon: Smartphone,
      heading: { en: "On your phone", tr: "Telefonunuzda" },
      paragraphs: [
        {
          en: "Your saved flights, your settings and an offline copy of the flight lists and the guide are stored on your phone. Searches run on the phone, so we never see what you type. The app has no permission to read your location or your advertising ID.",
          tr: "Kayıtlı uçuşlarınız, ayarlarınız ve uçuş listeleriyle rehberin çevrimdışı kopyası telefonunuzda saklanır. Aramalar telefonda yapılır; ne yazdığınızı görmeyiz. Uygulamanın konumunuzu veya reklam kimliğinizi okuma izni yoktur.",
        },
      ],
    },
    {
      icon: Bell,
      heading: { en: "If you turn on alerts", tr: "Bildirimleri açarsanız" },
      paragraphs: [
        {
          en: "To send alerts, our server keeps a random ID that the app creates, your phone’s notification token, whether it runs iOS or Android, your language, the kinds of alert you chose, the flights you follow and when the app last updated these. None of it says who you are.",
          tr: "Bildirim gönderebilmek için sunucumuz; uygulamanın oluşturduğu rastgele bir kimliği, telefonunuzun bildirim anahtarını, iOS mu Android mi olduğunu, dilinizi, seçtiğiniz bildirim türlerini, takip ettiğiniz uçuşları ve bunların son güncellenme zamanını saklar. Bunların hiçbiri kim olduğunuzu göstermez.",
        },
        {
          en: "The server stops following a flight for you 24 hours after its scheduled or actual time, whichever is later. The rest is deleted shortly after your last flight goes.",
          tr: "Sunucu, bir uçuşun takibini planlanan veya gerçekleşen saatinden (hangisi daha geçse) 24 saat sonra sonlandırır. Kalan bilgiler de son uçuşunuz silindikten kısa süre sonra silinir.",
        },
        {
          en: "Alerts reach your phone through Apple’s or Google’s notification service, which receives the token and the alert.",
          tr: "Bildirimler telefonunuza Apple’ın veya Google’ın bildirim hizmetiyle ulaşır. Bu hizmete bildirim anahtarı ve bildirimin kendisi iletilir.",
        },
      ],
    },
    {
      icon: Server,
      heading: { en: "Our server", tr: "Sunucumuz" },
      paragraphs: [
        {
          en: "Flights, the guide, photos and the weather come from our own server. Like any server, it sees your IP address in order to answer. When you set up alerts, it holds that address in memory for up to two minutes to limit abuse. It writes no IP address, device ID or token to its logs, and we sell no data.",
          tr: "Uçuşlar, rehber, fotoğraflar ve hava durumu kendi sunucumuzdan gelir. Her sunucu gibi, yanıt verebilmek için IP adresinizi görür. Bildirimleri ayarladığınızda, kötüye kullanımı sınırlamak için bu adresi en fazla iki dakika bellekte tutar. Sunucu günlüklerine IP adresi, cihaz kimliği veya bildirim anahtarı yazılmaz. Hiçbir veriyi satmayız.",
        },
      ],
    },
    {
      icon: MapIcon,
      heading: { en: "Maps", tr: "Haritalar" },
      paragraphs: [
        {
          en: "The street map of pickup points and car parks comes from Mapbox. The app contacts Mapbox only after you open that map. Mapbox then sees your IP address and the area shown. Its usage reporting is switched off. The terminal diagram does not use Mapbox.",
          tr: "Durakları ve otoparkları gösteren sokak haritası Mapbox’tan gelir. Uygulama, Mapbox’a yalnızca siz bu haritayı açtıktan sonra bağlanır. Mapbox bu sırada IP adresinizi ve gösterilen bölgeyi görür. Kullanım raporlaması kapalıdır. Terminal şeması Mapbox kullanmaz.",
        },
      ],
    },
    {
      icon: Megaphone,
      heading: { en: "Ads and links", tr: "Reklamlar ve bağlantılar" },
      paragraphs: [
        {
          en: "Ads come from our server and are not personalised. We do not record which ones you see or tap. A link in an ad or an article opens another website, which has its own privacy policy.",
          tr: "Reklamlar sunucumuzdan gelir ve kişiselleştirilmez. Hangilerini gördüğünüzü veya hangilerine dokunduğunuzu kaydetmeyiz. Reklam veya yazılardaki bağlantılar, kendi gizlilik politikası olan başka siteleri açar.",
        },
      ],
    },
    {
      icon: Globe,
      heading: { en: "This website", tr: "Bu site" },
      paragraphs: [
        {
          en: "This page and shared flight pages set no cookies and load nothing from other companies. A shared link names the flight, never the person who shared it.",
          tr: "Bu sayfa ve paylaşılan uçuş sayfaları çerez kullanmaz, başka şirketlerden hiçbir şey yüklemez. Paylaşılan bağlantı yalnızca uçuşu belirtir; paylaşan kişiye dair bilgi içermez.",
        },
      ],
    },
    {
      icon: Trash2,
      heading: { en: "Deleting your data", tr: "Verilerinizi silme" },
      paragraphs: [
        {
          en: "Turn off notifications in Leylek’s Settings, and the server deletes your alert data as soon as your phone is online. Removing the app deletes what it stored on your phone.",
          tr: "Leylek’in Ayarlar bölümünden bildirimleri kapattığınızda, telefonunuz internete bağlanır bağlanmaz sunucudaki bildirim verileriniz silinir. Uygulamayı kaldırdığınızda telefonunuzda sakladıkları da silinir.",
        },
        {
          en: "For questions, use the developer contact on Leylek’s App Store or Google Play page.",
          tr: "Sorularınız için Leylek’in App Store veya Google Play sayfasındaki geliştirici iletişim bilgilerini kullanabilirsiniz.",
        },
      ],
    },
  ],
};
