import { buildArticle, buildCityGuideSection, buildPlace } from "@leylek/fixtures/factories";
import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressLink, pressTab } from "./support/actions";
import { waitForIdleNetwork } from "./support/network";
import { renderApp, renderPath } from "./support/renderApp";

const DUTY_STAMP = buildArticle({
  id: "duty-stamp",
  section: "customs",
  title: { en: "Duty stamp", tr: "Harç pulu" },
  body: { en: "<p>Pay the fee online.</p>", tr: "<p>Harcı internetten ödeyin.</p>" },
  updatedAt: "2026-11-30T23:30:00Z",
});
const CONTENT = {
  places: [buildPlace({ type: "shop", category: "books" })],
  articles: [buildArticle(), DUTY_STAMP],
  cityGuideSections: [buildCityGuideSection()],
  cityGuideAttribution: { en: "Written from public sources.", tr: "Açık kaynaklardan yazıldı." },
};

function renderArticleBody(html, options) {
  const article = buildArticle({ body: { en: html, tr: "" } });
  return renderPath("articles/metro", { data: { articles: [article] }, ...options });
}

describe("Guide", () => {
  it("lists only the articles of Services under Services", async () => {
    await renderPath("guide", { data: CONTENT });

    await pressButton("See all, Services");

    expect(await screen.findByText("M11 metro")).toBeOnTheScreen();
    expect(screen.queryByText("Duty stamp")).toBeNull();
  });

  it("opens the only article of an Info section directly", async () => {
    await renderPath("guide", { data: CONTENT });
    await waitForIdleNetwork();

    await pressButton(/^Customs and duty stamp/);

    expect(await screen.findByText("Pay the fee online.")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Duty stamp" })).toBeOnTheScreen();
  });

  it("dates an article in Istanbul time", async () => {
    await renderPath("articles/duty-stamp", { data: CONTENT, utcOffsetMinutes: 0 });

    expect(await screen.findByText("Last updated 1 December 2026")).toBeOnTheScreen();
  });

  it("shows a city guide section with the attribution", async () => {
    await renderPath("guide", { data: CONTENT });
    await pressButton(/^Istanbul on a layover/);

    await pressButton(/^See, The sights/);

    expect(await screen.findByText("Start at Sultanahmet.")).toBeOnTheScreen();
    expect(screen.getByText("Written from public sources.")).toBeOnTheScreen();
  });

  it.each([
    ["services", {}, "Nothing listed yet"],
    ["city-guide", {}, "Nothing listed yet"],
    ["articles/removed", {}, "Page not found"],
    ["info", { isUnavailable: true }, "No connection"],
    ["articles/metro", { isUnavailable: true }, "No connection"],
  ])("explains missing content at %s in the scenario %j", async (path, scenario, expectedTitle) => {
    await renderPath(path, { scenario });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe("language", () => {
  it("shows an Info article in Turkish once Turkish is set (acceptance check 10)", async () => {
    await renderApp({ data: CONTENT });
    await pressTab("Guide");
    await pressButton("Settings");
    await pressTab("Türkçe");
    await pressButton("Geri");
    await pressButton("Tümünü gör, Bilgi");

    await pressButton(/^Harç pulu/);

    expect(await screen.findByRole("heading", { name: "Harç pulu" })).toBeOnTheScreen();
    expect(screen.getByText("Harcı internetten ödeyin.")).toBeOnTheScreen();
  });

  it.each([
    ["tr", "Harç pulu", "Pay the fee online."],
    ["en", "Duty stamp", "Harcı internetten ödeyin."],
  ])(
    "falls back only for the field missing in %s",
    async (language, expectedTitle, expectedBody) => {
      const article = { ...DUTY_STAMP, body: { ...DUTY_STAMP.body, [language]: "" } };

      await renderPath("articles/duty-stamp", {
        data: { articles: [article] },
        languageCode: language,
      });

      expect(await screen.findByText(expectedBody)).toBeOnTheScreen();
      expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    },
  );
});

describe("article body", () => {
  const FARE_TABLE = `<table>
    <thead><tr><th>To</th><th>Change</th><th>Fare</th></tr></thead>
    <tbody>
      <tr><td>Gayrettepe</td><td>Metrobüs</td><td>Approximately 40 TL</td></tr>
      <tr><td>Küçükçekmece/Halkalı/Bakırköy</td><td>Marmaray</td><td>45 TL</td></tr>
    </tbody>
  </table>`;

  it("styles a heading", async () => {
    await renderArticleBody("<h2>Fares</h2>");

    expect(await screen.findByText("Fares")).toHaveStyle({ fontFamily: "Inter_800ExtraBold" });
  });

  it("collapses the line breaks of the source", async () => {
    await renderArticleBody("<h2>Fares</h2>\n<p>Pay by\n  card.</p>");

    expect(
      await screen.findByText("Pay by card.", { normalizer: (text) => text }),
    ).toBeOnTheScreen();
  });

  it.each([
    ["once above its column", 1, 1],
    ["in each row when large text stacks the table", 2, 2],
  ])("shows a table header %s", async (_layout, fontScale, expectedCount) => {
    await renderArticleBody(FARE_TABLE, {
      beforeLaunch: (phone) => (phone.dependencies.device.getFontScale = () => fontScale),
    });

    expect(await screen.findAllByText("Fare")).toHaveLength(expectedCount);
    expect(screen.getByText("45 TL")).toBeOnTheScreen();
  });

  it("reads a table row as one element that names its columns", async () => {
    await renderArticleBody(FARE_TABLE);

    expect(
      await screen.findByLabelText("To, Gayrettepe, Change, Metrobüs, Fare, Approximately 40 TL"),
    ).toHaveProp("accessible", true);
  });

  it.each([
    ["275<br>300", "Taxi, 275 300"],
    ["<p>275</p><p>300</p>", "Taxi, 275 300"],
    ["M<strong>11</strong>", "Taxi, M11"],
  ])("reads a row with the cell %s as %s", async (cellHtml, expectedLabel) => {
    await renderArticleBody(`<table><tr><td>Taxi</td><td>${cellHtml}</td></tr></table>`);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("leaves a link in a table row to screen readers", async () => {
    await renderArticleBody(
      '<table><tr><td>Taxi</td><td><a href="tel:1">Call</a></td></tr></table>',
    );

    expect(await screen.findByRole("link", { name: "Call" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Taxi, Call")).toBeNull();
  });

  it.each(["https://example.com/fares", "tel:+904441442", "mailto:help@example.com"])(
    "opens the link %s",
    async (url) => {
      const { phone } = await renderArticleBody(`<p>Ask <a href="${url}">the helpline</a>.</p>`);

      await pressLink("the helpline");

      expect(phone.openedUrls).toEqual([url]);
    },
  );

  it("refuses a link with another scheme", async () => {
    const { phone } = await renderArticleBody('<p>Text <a href="sms:1234">the helpline</a>.</p>');

    await pressLink("the helpline");

    expect(await screen.findByText("This phone couldn’t open sms:1234")).toBeOnTheScreen();
    expect(phone.openedUrls).toEqual([]);
  });

  it("shows the number when the phone cannot call it", async () => {
    await renderArticleBody('<p>Call <a href="tel:+904441442">the helpline</a>.</p>', {
      beforeLaunch(phone) {
        phone.dependencies.openUrl = () => Promise.reject(new Error("No app handles tel:"));
      },
    });

    await pressLink("the helpline");

    expect(await screen.findByText("This phone couldn’t open +904441442")).toBeOnTheScreen();
  });
});

describe("after a first launch online and a restart offline", () => {
  it.each([
    ["a place", "Shop & Dine", [/^Example Café/], "Espresso and pastries."],
    ["an article", "Guide", ["Transport", /^M11 metro/], /^Trains reach Gayrettepe/],
    ["the city guide", "Guide", [/^Istanbul on a layover/, /^See, The/], "Start at Sultanahmet."],
  ])("opens %s, never visited, with the banner", async (_page, tab, buttons, expectedText) => {
    const app = await renderApp({ data: CONTENT });
    await waitFor(() =>
      expect(app.server.requests.map(({ path }) => path)).toContain("/cityguide"),
    );
    await waitForIdleNetwork();
    app.disconnectNetwork();
    await app.restartApp();

    await pressTab(tab);
    for (const button of buttons) await pressButton(button);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await screen.findByText("You’re offline.")).toBeOnTheScreen();
  });
});
