import { screen } from "@testing-library/react-native";

import { pressButton } from "./support/actions";
import { renderApp } from "./support/renderApp";
import {
  ARRIVAL,
  DEPARTURE,
  expectTaggedFlightIds,
  renderSavedFlights,
  saveFlight,
} from "./support/savedFlights";

const DATA = { flights: [DEPARTURE, ARRIVAL] };
const EXPLANATION_TITLE = "Know when your flight changes";
const BANNER = { name: /^Notifications need permission/ };

describe("the permission", () => {
  function renderWithPermission(permission, dialogResult) {
    return renderApp({
      data: DATA,
      beforeLaunch: (phone) => Object.assign(phone.notifications, { permission, dialogResult }),
    });
  }

  it("is explained at the first save, before the system's dialog", async () => {
    const { phone } = await renderWithPermission("requestable");

    await saveFlight("TK0001");

    expect(await screen.findByText(EXPLANATION_TITLE)).toBeOnTheScreen();
    expect(phone.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it("turns alerts on when it is granted", async () => {
    await renderWithPermission("requestable", "granted");
    await saveFlight("TK0001");

    await pressButton(/^Turn on alerts$/);

    expect(await screen.findByText("Alerts on")).toBeOnTheScreen();
  });

  it("leaves the flight saved and shows the banner when it is denied (acceptance check 7)", async () => {
    const { phone } = await renderWithPermission("requestable", "denied");
    await saveFlight("TK0001");

    await pressButton(/^Turn on alerts$/);

    expect(await screen.findByText("Open phone settings")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /unsave/ })).toBeOnTheScreen();
    expect(phone.notifications.getToken).not.toHaveBeenCalled();
  });

  it("is not explained again at the next save after Not now", async () => {
    await renderWithPermission("requestable");
    await saveFlight("TK0001");
    await pressButton("Not now");
    await pressButton("Back");

    await saveFlight("LH1300");

    expect(await screen.findByRole("button", BANNER)).toBeOnTheScreen();
    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
  });

  it("can be changed in system settings, which the banner opens", async () => {
    const { phone } = await renderWithPermission("denied");
    await saveFlight("TK0001");

    await pressButton(BANNER.name);

    expect(phone.notifications.openSettings).toHaveBeenCalledTimes(1);
  });

  it("is checked again on returning to the app", async () => {
    const app = await renderWithPermission("denied");
    await saveFlight("TK0001");
    await screen.findByRole("button", BANNER);

    app.phone.notifications.permission = "granted";
    await app.returnToApp();

    expect(await screen.findByText("Alerts on")).toBeOnTheScreen();
    expect(screen.queryByRole("button", BANNER)).toBeNull();
  });

  it("removes the tags when it is revoked", async () => {
    const app = await renderSavedFlights([DEPARTURE]);
    await expectTaggedFlightIds(app.server, ["tk0001"]);

    app.phone.notifications.permission = "denied";
    await app.returnToApp();

    await expectTaggedFlightIds(app.server, []);
  });
});
