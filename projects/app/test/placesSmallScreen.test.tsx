import { buildPlace } from "@leylek/fixtures/factories";
import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { pressButton, pressTab, typeSearch } from "./support/actions";
import { renderApp } from "./support/renderApp";

const CAFE = buildPlace();
const BOOKSHOP = buildPlace({
  id: "bookshop",
  name: { en: "Bookshop", tr: "Kitapçı" },
  type: "shop",
  category: "books",
  nearestGate: "F4",
});

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));

async function renderPlaces(fontScale = 1) {
  await renderApp({
    data: { places: [CAFE, BOOKSHOP] },
    beforeLaunch: (phone) => (phone.dependencies.device.getFontScale = () => fontScale),
  });
  await pressTab("Shop & Dine");
  await screen.findByText("Bookshop");
}

describe("filters of Shop & Dine", () => {
  it("start collapsed behind a button that names the list", async () => {
    await renderPlaces();

    expect(screen.getByRole("button", { name: "Filters, Shops" })).toBeCollapsed();
    expect(screen.queryByRole("tab", { name: "Dining" })).toBeNull();
  });

  it("change the list once expanded", async () => {
    await renderPlaces();

    await pressButton(/^Filters/);
    await pressTab("Dining");

    expect(await screen.findByText("Example Café")).toBeOnTheScreen();
  });

  it("are summarized after they collapse", async () => {
    await renderPlaces();
    await pressButton(/^Filters/);
    await pressButton("Open now");
    await pressButton("Books");

    await pressButton(/^Filters/);

    expect(screen.getByText("Open now · Books")).toBeOnTheScreen();
  });

  it("leave the button's width to a query", async () => {
    await renderPlaces();

    await typeSearch("book");

    expect(screen.getByRole("button", { name: /^Filters/ })).not.toHaveTextContent("Shops");
    expect(screen.getByText("Shops")).toBeOnTheScreen();
  });
});

it.each([1, 2])("keeps the gate, hours and area of a row at the text scale %d", async (scale) => {
  await renderPlaces(scale);

  expect(screen.getByText(/Near F4$/)).toBeOnTheScreen();
  expect(screen.getByText("Open 24 hours")).toBeOnTheScreen();
  expect(screen.getByText("Int’l airside")).toBeOnTheScreen();
});
