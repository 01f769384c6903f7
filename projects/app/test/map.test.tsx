import { buildArticle, buildCityGuideSection } from "@leylek/fixtures/factories";
import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTileMap } from "../src/services/createTileMap";
import { pressButton } from "./support/actions";
import { renderPath } from "./support/renderApp";

// The library throws on import without its native code.
jest.mock("@rnmapbox/maps", () => ({
  MapView: "MapView",
  Camera: "Camera",
  MarkerView: "MarkerView",
  StyleURL: {},
  setAccessToken: jest.fn(async (token) => token),
  setTelemetryEnabled: jest.fn(),
}));

const DIAGRAM_LABEL = /^Terminal diagram/;
const METRO = { lat: 41.256, lng: 28.742, label: { en: "Metro station", tr: "Metro" } };
const COACHES = { lat: 41.259, lng: 28.743, label: { en: "Coaches", tr: "Otobüsler" } };

beforeEach(() => {
  setAccessToken.mockClear();
  setTelemetryEnabled.mockClear();
});

async function renderArticle(accessToken, mapPoints = [METRO, COACHES]) {
  await renderPath("articles/metro", {
    data: { articles: [buildArticle({ mapPoints })] },
    beforeLaunch: (phone) => (phone.dependencies.TileMap = createTileMap(accessToken)),
  });
  await screen.findByRole("heading", { name: "M11 metro" });
}

async function renderMap(accessToken, mapPoints) {
  await renderArticle(accessToken, mapPoints);
  await pressButton("Show on map");
}

function findMapboxElement(type) {
  return waitFor(() => {
    const [element] = screen.root.queryAll((node) => node.type === type);
    expect(element).toBeDefined();
    return element;
  });
}

it("offers no map for an article without points", async () => {
  await renderArticle("pk.test", []);

  expect(screen.queryByText("Show on map")).toBeNull();
});

it("shows the points of a city guide section", async () => {
  const section = buildCityGuideSection({ mapPoints: [METRO] });
  await renderPath("city-guide/see", { data: { cityGuideSections: [section] } });

  await pressButton("Show on map");

  expect(await screen.findByLabelText("1, Metro station")).toBeOnTheScreen();
});

describe("without a token", () => {
  it("shows the diagram over the numbered list and never starts Mapbox", async () => {
    await renderMap("");

    expect(await screen.findByLabelText(DIAGRAM_LABEL)).toBeOnTheScreen();
    expect(screen.getByLabelText("2, Coaches")).toBeOnTheScreen();
    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it("gives points a few metres apart one pin with both numbers", async () => {
    await renderMap("", [METRO, COACHES, { ...COACHES, lat: 41.2591 }]);

    expect(await screen.findByText("2 · 3", { hidden: true })).toBeOnTheScreen();
  });
});

describe("with a token", () => {
  it("does not start Mapbox before a map opens", async () => {
    await renderArticle("pk.test");

    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it("shows the Mapbox attribution", async () => {
    await renderMap("pk.test");

    expect(await findMapboxElement("MapView")).toHaveProp("attributionEnabled", true);
  });

  it("starts Mapbox with telemetry off", async () => {
    await renderMap("pk.test");
    await findMapboxElement("MapView");

    expect(setAccessToken.mock.calls).toEqual([["pk.test"]]);
    expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  it("fits the camera around the points", async () => {
    await renderMap("pk.test");

    expect((await findMapboxElement("Camera")).props.bounds).toEqual({
      ne: [expect.closeTo(28.744, 5), expect.closeTo(41.26, 5)],
      sw: [expect.closeTo(28.741, 5), expect.closeTo(41.255, 5)],
    });
  });

  it("shows the diagram until the tiles have loaded", async () => {
    await renderMap("pk.test");
    const diagram = await screen.findByLabelText(DIAGRAM_LABEL);

    await fireEvent(await findMapboxElement("MapView"), "didFinishLoadingMap");

    expect(diagram).not.toBeOnTheScreen();
  });

  it("returns to the diagram and keeps the list when tiles fail", async () => {
    await renderMap("pk.test");
    const mapView = await findMapboxElement("MapView");
    await fireEvent(mapView, "didFinishLoadingMap");

    await fireEvent(mapView, "mapLoadingError");

    expect(mapView).not.toBeOnTheScreen();
    expect(screen.getByLabelText(DIAGRAM_LABEL)).toBeOnTheScreen();
    expect(screen.getByLabelText("1, Metro station")).toBeOnTheScreen();
  });
});
