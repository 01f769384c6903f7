import { buildPhotoCredit, buildPlace, buildWeeklyHours } from "@leylek/fixtures/factories";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { pressButton, pressLink } from "./support/actions";
import { failImage } from "./support/images";
import { renderPath } from "./support/renderApp";

const PHOTO_URL = "http://localhost/media/coffee.webp";

async function renderPlace(place, data) {
  const app = await renderPath(`places/${place.id}`, { data: { places: [place], ...data } });
  await screen.findByRole("heading", { name: place.name.en });
  return app;
}

it("expands the hours of the week", async () => {
  await renderPlace(buildPlace({ hours: [...buildWeeklyHours("06:00", "22:00").slice(1), null] }));

  await pressButton("Open now, Closes 22:00");

  expect(screen.getByLabelText("Today, Saturday, 06:00–22:00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Sunday, Closed")).toBeOnTheScreen();
});

it("lists a day from midnight to midnight as 24 hours", async () => {
  const hours = buildWeeklyHours("06:00", "22:00").with(0, { open: "00:00", close: "00:00" });
  await renderPlace(buildPlace({ hours }));

  await pressButton("Open now, Closes 22:00");

  expect(screen.getByLabelText("Monday, 24 hours")).toBeOnTheScreen();
});

it("keeps the zone, floor and gate when the location image fails", async () => {
  await renderPlace(buildPlace({ nearestGate: "F4" }));

  await failImage("http://localhost/media/location-light.png");

  expect(screen.getByLabelText("Zone, Pier F")).toBeOnTheScreen();
  expect(screen.getByLabelText("Floor, 2 · Departures")).toBeOnTheScreen();
  expect(screen.getByLabelText("Nearest gate, F4")).toBeOnTheScreen();
});

it.each([
  ["a position as a dot in a halo", { position: { x: 410, y: -217 } }, 2],
  ["a nearest gate as one circle", { nearestGate: "F4" }, 1],
  ["a zone without a circle", {}, 0],
])("draws %s when the location image fails", async (_marker, location, expectedCircleCount) => {
  await renderPlace(buildPlace(location));

  await failImage("http://localhost/media/location-light.png");

  const figure = screen.getByLabelText("Location in the terminal");
  expect(within(figure).getByText("F", { hidden: true })).toBeOnTheScreen();
  expect(figure.queryAll((node) => node.type === "RNSVGCircle")).toHaveLength(expectedCircleCount);
});

it("links an illustrative photo to its author and licence", async () => {
  const { phone } = await renderPlace(buildPlace({ photos: [PHOTO_URL] }), {
    photoCredits: { [PHOTO_URL]: buildPhotoCredit() },
  });
  await pressButton("Illustrative photo, Credits");

  await pressLink("CC BY 4.0");

  expect(screen.getByText(/^Photo: Example Photographer/)).toBeOnTheScreen();
  expect(phone.openedUrls).toEqual(["https://creativecommons.org/licenses/by/4.0/"]);
});

it("captions the photo that the gallery has moved to", async () => {
  const venuePhotoUrl = "http://localhost/media/venue.webp";
  await renderPlace(buildPlace({ photos: [PHOTO_URL, venuePhotoUrl] }), {
    photoCredits: {
      [PHOTO_URL]: buildPhotoCredit(),
      [venuePhotoUrl]: buildPhotoCredit({ isIllustrative: false }),
    },
  });
  const { width } = Dimensions.get("window");
  const [gallery] = screen.root.queryAll((node) => node.props.pagingEnabled);
  expect(gallery).toContainElement(screen.getByLabelText("Photo 1 of 2"));

  await fireEvent.scroll(gallery, {
    nativeEvent: {
      contentOffset: { x: width, y: 0 },
      contentSize: { width: 2 * width, height: 300 },
      layoutMeasurement: { width, height: 300 },
    },
  });

  expect(await screen.findByText("Photo · Credits")).toBeOnTheScreen();
});

it("says so when a linked place is no longer listed", async () => {
  await renderPath("places/closed-cafe", { data: { places: [buildPlace()] } });

  expect(await screen.findByText("Place not found")).toBeOnTheScreen();
});
