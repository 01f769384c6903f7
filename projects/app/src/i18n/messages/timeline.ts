import { defineMessages } from "../defineMessages";

export const timeline = defineMessages({
  title: { en: "What changed", tr: "Değişiklikler" },
  scheduledTime: { en: "Rescheduled to {{value}}", tr: "Yeni planlanan saat {{value}}" },
  estimatedTime: { en: "New time {{value}}", tr: "Yeni saat {{value}}" },
  checkInCounters: { en: "Counters {{value}}", tr: "Check-in yeri {{value}}" },
  gate: { en: "Gate {{value}}", tr: "Kapı {{value}}" },
  carousel: { en: "Carousel {{value}}", tr: "Bant {{value}}" },
});
