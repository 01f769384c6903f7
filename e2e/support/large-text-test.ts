import { emulateFontScale } from "../screenshots/app/font-scale";
import { test as appTest } from "./app-test";

export const PREVIEW_OPTIONS = {
  now: "2027-01-09T13:52:00+03:00",
  fontScale: 2,
  insets: { top: 20, right: 0, bottom: 0, left: 0 },
  isToolbarHidden: true,
};

/** Runs on the smallest phone, in Turkish, with 200% text. */
export const test = appTest.extend({
  viewport: { width: 320, height: 568 },
  locale: "tr",
  async page({ page }, use) {
    await emulateFontScale(page, PREVIEW_OPTIONS.fontScale);
    await use(page);
  },
});
