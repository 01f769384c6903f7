import {
  buildAd,
  buildArticle,
  buildFlight,
  buildPlace,
  buildWeather,
} from "@leylek/fixtures/factories";
import { screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { isNightAtAirport } from "../src/lib/daylight";
import { openFlight, pressButton, pressLink, pressTab } from "./support/actions";
import { failImage } from "./support/images";
import { waitForIdleNetwork } from "./support/network";
import { advancePolling } from "./support/queryTimers";
import { renderApp } from "./support/renderApp";

const WEATHER_LABEL = /^Weather in Istanbul/;
const AD_LABEL = /^Advertisement/;

function buildShop(name, featuredRank) {
  return buildPlace({
    id: name,
    name: { en: name, tr: name },
    type: "shop",
    category: "local_gifts",
    featured: featuredRank !== null,
    featuredRank,
  });
}

/** Renders Home and waits for every answer, so that what is absent stays absent. */
async function renderHome(data, options) {
  const app = await renderApp({ data: { weather: buildWeather(), ...data }, ...options });
  await waitForIdleNetwork();
  return app;
}

describe("after a fresh install", () => {
  it("shows the weather (acceptance check 1)", async () => {
    await renderHome();

    expect(
      await screen.findByLabelText("Weather in Istanbul, 9°C, Partly cloudy, 13:52 local"),
    ).toBeOnTheScreen();
  });

  it("shows only featured shops (acceptance check 1)", async () => {
    await renderHome({ places: [buildShop("Old Bazaar", 1), buildShop("Kiosk", null)] });

    expect(await screen.findByRole("button", { name: /^Old Bazaar/ })).toBeOnTheScreen();
    expect(screen.queryByText("Kiosk", { hidden: true })).toBeNull();
  });

  it("shows the empty saved-flights card (acceptance check 1)", async () => {
    await renderHome();

    expect(screen.getByText("Save a flight to follow it here")).toBeOnTheScreen();
  });
});

it("opens the search of Flights with the keyboard up", async () => {
  await renderHome({ flights: [buildFlight()] });

  await pressButton("Flight number, airline or city");

  expect(await screen.findByRole("searchbox")).toBeOnTheScreen();
  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});

it("opens the featured shop of the first rank from the first card", async () => {
  await renderHome({ places: [buildShop("Atasay", 2), buildShop("Old Bazaar", 1)] });

  await pressButton(/Local gifts/);

  expect(await screen.findByRole("heading", { name: "Old Bazaar" })).toBeOnTheScreen();
});

describe("shortcuts", () => {
  it.each(["Flights", "Shop & Dine", "Info"])("opens %s", async (name) => {
    await renderHome();

    await pressButton(name);

    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  });

  it.each([
    ["Transport", "About transport"],
    ["Parking", "About parking"],
    ["Lounges", "About lounge"],
  ])("goes straight to the %s section", async (name, expectedTitle) => {
    const articles = ["transport", "parking", "lounge"].map((section) =>
      buildArticle({ id: section, section, title: { en: `About ${section}`, tr: "" } }),
    );
    await renderHome({ articles });

    await pressButton(name);

    expect(await screen.findByText(/^About /)).toHaveTextContent(expectedTitle);
  });
});

describe("weather", () => {
  it.each([
    ["is unavailable", null],
    ["is over 2 h old", buildWeather({ observedAt: "2027-01-09T11:50:00+03:00" })],
    ["has no temperature", buildWeather({ tempC: null })],
  ])("hides the card when the observation %s", async (_case, weather) => {
    await renderHome({ weather });

    expect(screen.queryByLabelText(WEATHER_LABEL)).toBeNull();
  });

  it("hides the card when a refresh fails", async () => {
    const { server } = await renderHome();
    await screen.findByLabelText(WEATHER_LABEL);
    server.setData({ weather: null });

    await advancePolling(300_000);

    await waitFor(() => expect(screen.queryByLabelText(WEATHER_LABEL)).toBeNull());
  });

  it("shows a temperature just under zero without a sign", async () => {
    await renderHome({ weather: buildWeather({ tempC: -0.4 }) });

    expect(await screen.findByText("0°")).toBeOnTheScreen();
  });

  it.each([
    ["2027-01-09T07:50:00+03:00", true],
    ["2027-01-09T09:00:00+03:00", false],
    ["2027-01-09T18:30:00+03:00", true],
    ["2027-06-21T06:10:00+03:00", false],
    ["2027-06-21T20:00:00+03:00", false],
    ["2027-06-21T21:15:00+03:00", true],
  ])("decides on the night icon at %s: %s", (time, isNightExpected) => {
    expect(isNightAtAirport(new Date(time))).toBe(isNightExpected);
  });
});

describe("ad", () => {
  it("is labelled and in the app's language", async () => {
    const turkishAd = buildAd({ id: "tr", language: "tr", altText: "Örnek Otel" });

    await renderHome({ ads: [buildAd(), turkishAd] }, { languageCode: "tr" });

    expect(await screen.findByRole("link")).toHaveAccessibleName("Reklam, Örnek Otel");
    expect(screen.getByText("REKLAM")).toBeOnTheScreen();
  });

  it("opens its link unchanged", async () => {
    const { phone } = await renderHome({ ads: [buildAd()] });

    await pressLink(AD_LABEL);

    expect(phone.openedUrls).toEqual(["https://example.com/hotel"]);
  });

  it("is requested without any identifier", async () => {
    const { server } = await renderHome({ ads: [buildAd()] });

    const { query, headers } = server.requests.find(({ path }) => path === "/ads");

    expect(query).toEqual({});
    expect(Object.keys(headers).sort()).toEqual([
      "accept",
      "accept-encoding",
      "connection",
      "host",
      "user-agent",
    ]);
  });

  it("disappears when it ends, without waiting for the server", async () => {
    const app = await renderHome({ ads: [buildAd({ endsAt: "2027-01-09T13:55:00+03:00" })] });
    await screen.findByLabelText(AD_LABEL);

    await app.returnToApp("2027-01-09T13:55:00+03:00");

    expect(screen.queryByLabelText(AD_LABEL)).toBeNull();
  });

  it("leaves no gap when the list fails", async () => {
    await renderHome(
      { ads: [buildAd()] },
      { scenario: { isUnavailable: true, pathPrefix: "/ads" } },
    );

    expect(screen.queryByLabelText(AD_LABEL)).toBeNull();
  });

  it("leaves no gap when the creative fails", async () => {
    await renderHome({ ads: [buildAd()] });
    await screen.findByLabelText(AD_LABEL);

    await failImage("http://localhost/media/ad.png");

    expect(screen.queryByLabelText(AD_LABEL)).toBeNull();
  });

  it("stays off Flight detail and its actions", async () => {
    await renderHome({ ads: [buildAd()], flights: [buildFlight()] });
    await screen.findByLabelText(AD_LABEL);
    await pressTab("Flights");

    await openFlight("TK0001");

    expect(await screen.findByRole("button", { name: "Share" })).toBeOnTheScreen();
    expect(screen.queryByLabelText(AD_LABEL)).toBeNull();
  });
});
