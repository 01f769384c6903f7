import { defineMessages } from "../defineMessages";

export const content = defineMessages({
  emptyTitle: { en: "Nothing listed yet", tr: "Henüz içerik yok" },
  emptyMessage: {
    en: "Try again later, or ask at an information desk.",
    tr: "Daha sonra tekrar deneyin veya danışmaya sorun.",
  },
  refresh: { en: "Refresh", tr: "Yenile" },
  photo: { en: "Photo", tr: "Fotoğraf" },
  illustrativePhoto: { en: "Illustrative photo", tr: "Temsilî fotoğraf" },
  photoPosition: { en: "Photo {{number}} of {{total}}", tr: "Fotoğraf {{number}}/{{total}}" },
  credits: { en: "Credits", tr: "Künye" },
  photoAuthor: {
    en: "Photo: {{author}}. Resized and cropped.",
    tr: "Fotoğraf: {{author}}. Boyutlandırılmış ve kırpılmıştır.",
  },
  photoSource: { en: "Source", tr: "Kaynak" },
  linkFailed: {
    en: "This phone couldn’t open {{address}}",
    tr: "Bağlantı bu telefonda açılamadı: {{address}}",
  },
  featuredShops: { en: "Featured shops", tr: "Öne çıkan mağazalar" },
  advertisement: { en: "Advertisement", tr: "Reklam" },
});
