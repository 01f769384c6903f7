import { screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";

import { openFlight, pressTab, typeSearch } from "./support/actions";
import { deleteSavedFlight, DEPARTURE, renderSavedFlights } from "./support/savedFlights";

/** At a width of 430, the layout becomes `narrow` at 1.2 and `stacked` at 1.5. */
const FONT_SCALES = [1.15, 1.45, 1.5];
const STALE_FEED_TIME = "2027-01-09T13:31:00+03:00";

beforeAll(() => Dimensions.set({ window: { width: 430, height: 932, scale: 3, fontScale: 1 } }));

async function showToast() {
  await pressTab("Saved");
  await deleteSavedFlight("TK0001");
}

async function showSearchResults() {
  await pressTab("Flights");
  await typeSearch("TK0001");
}

async function showFlightDetail() {
  await openFlight("TK0001");
}

/** Returns the size in points at which a phone with `fontScale` draws `text`. */
async function measureFontSize(text, showText, fontScale) {
  await renderSavedFlights([DEPARTURE], {
    data: { feedCheckedAt: STALE_FEED_TIME },
    beforeLaunch: (phone) => (phone.dependencies.device.getFontScale = () => fontScale),
  });
  await showText();
  const { style, maxFontSizeMultiplier } = (
    await screen.findAllByText(text, { includeHiddenElements: true })
  ).at(-1).props;
  await screen.unmount();
  return StyleSheet.flatten(style).fontSize * Math.min(fontScale, maxFontSizeMultiplier);
}

it.each([
  ["a toast", /removed/i, showToast],
  ["a banner", /Last updated/, showSearchResults],
  ["a date header", /^Departures · Today/, showSearchResults],
  ["the title of Flight detail", /^TK0001 (to New York|JFK)$/, showFlightDetail],
  ["a progress step", "Departed", showFlightDetail],
])("never shrinks %s as the font scale grows", async (_elementName, text, showText) => {
  let previousSize = 0;
  for (const fontScale of FONT_SCALES) {
    const size = await measureFontSize(text, showText, fontScale);

    expect(size).toBeGreaterThanOrEqual(previousSize);
    previousSize = size;
  }
});
