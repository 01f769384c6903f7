import { screen } from "@testing-library/react-native";

import { pressButton, pressLink, pressTab, toggleSwitch } from "./support/actions";
import { renderApp, setLaunchPath } from "./support/renderApp";
import { DEPARTURE, renderSavedFlights } from "./support/savedFlights";

function openSettingsAtLaunch() {
  setLaunchPath("settings");
}

function renderSettings(options) {
  openSettingsAtLaunch();
  return renderApp(options);
}

function storeSettings(json) {
  return (phone) => phone.dependencies.settingsStorage.setItem("settings", json);
}

describe("the language", () => {
  it.each([
    ["tr", "Ayarlar"],
    ["en", "Settings"],
    ["de", "Settings"],
  ])("follows a device in %s", async (languageCode, expectedTitle) => {
    await renderSettings({ languageCode });

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  it("applies at once, also to the screens underneath", async () => {
    await renderSettings();

    await pressTab("Türkçe");
    await pressButton("Geri");

    expect(await screen.findByRole("tab", { name: "Ana sayfa" })).toBeOnTheScreen();
  });

  it("is the chosen one from the first render after a restart", async () => {
    const app = await renderSettings();
    await pressTab("Türkçe");
    const { notificationPermissions } = app.phone.dependencies;

    await app.restartApp(() => jest.spyOn(notificationPermissions, "setChannelName"));

    expect(screen.getByRole("tab", { name: "Ana sayfa" })).toBeOnTheScreen();
    // The channel is named at the first render and at every change of language.
    expect(notificationPermissions.setChannelName.mock.calls).toEqual([["Uçuş bildirimleri"]]);
  });
});

describe("notifications", () => {
  it("keeps an alert type switched off after a restart", async () => {
    const app = await renderSettings();
    await toggleSwitch(/^Baggage carousel/);

    await app.restartApp(openSettingsAtLaunch);

    expect(screen.getByRole("switch", { name: /^Baggage carousel/ })).not.toBeChecked();
    expect(screen.getByRole("switch", { name: /^Gate/ })).toBeChecked();
  });

  it("disables the four alert types while the main switch is off", async () => {
    await renderSettings();

    await toggleSwitch(/^Notifications/);

    expect(screen.getAllByRole("switch", { disabled: true })).toHaveLength(4);
  });

  it.each(['{"pushEnabled":false}', '{"alertTypes":[]}'])(
    "shows a flight's alerts as off with %s",
    async (json) => {
      await renderSavedFlights([DEPARTURE], { beforeLaunch: storeSettings(json) });

      await pressTab("Saved");

      expect(await screen.findByText("Alerts off in Settings")).toBeOnTheScreen();
    },
  );
});

describe("storage faults", () => {
  let errorSpy;
  beforeEach(() => (errorSpy = jest.spyOn(console, "error").mockImplementation()));
  afterEach(() => errorSpy.mockRestore());

  it.each(['{"language":', "null", '{"language":"de","pushEnabled":"no","alertTypes":["seat"]}'])(
    "uses the defaults in place of the stored value %s",
    async (json) => {
      await renderSettings({ beforeLaunch: storeSettings(json) });

      expect(screen.getByRole("tab", { name: "English" })).toBeSelected();
      expect(screen.getAllByRole("switch", { checked: true })).toHaveLength(5);
    },
  );

  it("replaces an invalid device id and keeps the valid language beside it", async () => {
    const json = '{"language":"tr","pushDeviceId":"not-a-uuid"}';
    await renderSavedFlights([DEPARTURE], { beforeLaunch: storeSettings(json) });

    await pressTab("Kayıtlı");

    expect(await screen.findByText("Bildirimler açık")).toBeOnTheScreen();
  });

  it("says that a change could not be stored", async () => {
    const { phone } = await renderSettings();
    phone.dependencies.settingsStorage.setItem = () => Promise.reject(new Error("disk is full"));

    await toggleSwitch(/^Gate/);

    expect(await screen.findByText(/^Couldn’t save that change/)).toBeOnTheScreen();
  });
});

describe("About", () => {
  it.each([
    ["the version", /^Version \d+\.\d+\.\d+$/],
    ["that Leylek is independent", /not Istanbul Airport’s own app/],
    ["what the server stores", /^Only while alerts are on/],
    ["the credits", /OpenStreetMap contributors/],
  ])("shows %s", async (_topic, expectedText) => {
    await renderSettings();

    await pressButton(/^About Leylek/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the privacy policy in the app's language", async () => {
    const { phone } = await renderSettings({ languageCode: "tr" });
    await pressButton(/^Leylek hakkında/);

    await pressLink("Gizlilik politikası");

    expect(phone.openedUrls).toEqual(["https://leylek.example/tr/privacy"]);
  });
});
