import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { findFlightRow, pressButton, pressTab, typeSearch } from "./support/actions";
import { renderApp } from "./support/renderApp";
import { renderFlights } from "./support/renderFlights";

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));

it.each(["Flights", "Shop & Dine"])("gives screen readers the heading %s", async (title) => {
  await renderApp();

  await pressTab(title);

  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
});

describe("filters of Flights", () => {
  it("start collapsed behind a button that names the list", async () => {
    await renderFlights([buildFlight()]);

    const button = await screen.findByRole("button", { name: "Filters, Departures, Today" });

    expect(button).toBeCollapsed();
    expect(screen.queryByRole("tab", { name: "Arrivals" })).toBeNull();
  });

  it("change the list once expanded", async () => {
    await renderFlights([buildArrival()]);

    await pressButton(/^Filters/);
    await pressTab("Arrivals");

    expect(await findFlightRow("LH1300")).toBeOnTheScreen();
  });

  it("collapse when the search field takes the focus", async () => {
    await renderFlights([buildFlight()]);
    await pressButton(/^Filters/);

    await fireEvent(screen.getByRole("searchbox"), "focus");

    expect(screen.getByRole("button", { name: /^Filters/ })).toBeCollapsed();
  });

  it("name the scope and the time zone while collapsed", async () => {
    await renderFlights([buildFlight()], { utcOffsetMinutes: 0 });
    await pressButton(/^Filters/);
    await pressButton("International");

    await pressButton(/^Filters/);

    expect(screen.getByText("International · Istanbul time")).toBeOnTheScreen();
  });

  it("name the direction that narrows a search while collapsed", async () => {
    await renderFlights([buildFlight()]);
    await typeSearch("tk 1");
    await pressButton("Filters");
    await pressTab("Arrivals");

    await pressButton("Filters");

    expect(screen.getByText("Arrivals")).toBeOnTheScreen();
  });
});

it("leads a row with the time and the gate in large text", async () => {
  const flight = buildFlight({
    status: "delayed",
    estimatedTime: "2027-01-09T15:35:00+03:00",
    gate: "F7",
  });

  await renderFlights([flight], {
    beforeLaunch: (phone) => (phone.dependencies.device.getFontScale = () => 2),
  });

  expect(await findFlightRow("TK0001")).toHaveTextContent("15:35F7New YorkTK000145 min late14:50");
});
