import { defineMessages } from "../defineMessages";

export const weather = defineMessages({
  title: { en: "Weather in Istanbul", tr: "İstanbul’da hava durumu" },
  localTime: { en: "{{time}} local", tr: "Yerel {{time}}" },
  clear: { en: "Clear", tr: "Açık" },
  partly_cloudy: { en: "Partly cloudy", tr: "Parçalı bulutlu" },
  cloudy: { en: "Cloudy", tr: "Bulutlu" },
  fog: { en: "Fog", tr: "Sisli" },
  haze: { en: "Haze", tr: "Puslu" },
  drizzle: { en: "Drizzle", tr: "Çisenti" },
  rain: { en: "Rain", tr: "Yağmurlu" },
  snow: { en: "Snow", tr: "Karlı" },
  hail: { en: "Hail", tr: "Dolu" },
  thunderstorm: { en: "Thunderstorm", tr: "Gök gürültülü fırtına" },
});
