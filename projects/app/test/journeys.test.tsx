import {
  buildArrival,
  buildArticle,
  buildCityGuideSection,
  buildFlight,
  buildPlace,
} from "@leylek/fixtures/factories";
import { screen } from "@testing-library/react-native";

import { openFlight, pressButton, pressTab } from "./support/actions";
import { waitForIdleNetwork } from "./support/network";
import { renderApp } from "./support/renderApp";
import { expectTaggedFlightIds, saveFlight } from "./support/savedFlights";

/** The traveller returns to the app at `isoTime`, when the server has `flights`. */
async function advanceJourney(app, isoTime, flights) {
  await waitForIdleNetwork();
  app.server.setData({ flights });
  await app.returnToApp(isoTime);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

it("leads a departing traveller from check-in to a changed gate, also offline", async () => {
  const departure = buildFlight({ status: "on_time", checkInCounters: "F-H" });
  const app = await renderApp({
    now: "2027-01-09T11:30:00+03:00",
    data: { flights: [departure], places: [buildPlace({ nearestGate: "F6" })] },
  });

  await saveFlight("TK0001");
  await expectText("Check-in counters F–H");

  await advanceJourney(app, "2027-01-09T13:30:00+03:00", [
    { ...departure, gate: "F7", previousGate: "A11" },
  ]);
  await expectText("New gate F7. It was A11, on another pier.");

  await waitForIdleNetwork();
  app.disconnectNetwork();
  await app.restartApp();
  await expectText("Be at the gate by 14:20 · est. walk 12–18 min");

  await openFlight("TK0001");
  expect(await screen.findByLabelText("Route: Passport control to gate F7")).toBeOnTheScreen();

  await pressButton(/^Example Café, Coffee, Pier F, About 50 m/);
  await expectText("Espresso and pastries.");
});

it("leads an arriving traveller to the carousel and into the city", async () => {
  const arrival = buildArrival({ status: "landed" });
  const app = await renderApp({
    now: "2027-01-09T18:10:00+03:00",
    data: { flights: [arrival], articles: [buildArticle()] },
  });

  await saveFlight("LH1300");
  await expectText("Not yet announced");

  await advanceJourney(app, "2027-01-09T18:35:00+03:00", [
    { ...arrival, status: "baggage", carousel: "14" },
  ]);
  await expectText("Bags at carousel 14");

  await pressButton(/^Transport into the city/);
  await pressButton(/^M11 metro/);
  await expectText("Trains reach Gayrettepe in about 30 minutes.");
});

it("follows a connecting traveller's long layover until a delay makes it tight", async () => {
  const arrival = buildArrival({ scheduledTime: "2027-01-09T05:50:00+03:00" });
  const departure = buildFlight({ gate: "F7" });
  const layoverTips = buildCityGuideSection({
    id: "layover_tips",
    body: { en: "<p>Check whether you need a visa.</p>", tr: "" },
  });
  const app = await renderApp({
    now: "2027-01-09T02:00:00+03:00",
    data: { flights: [arrival, departure], cityGuideSections: [layoverTips] },
  });
  for (const flightNumber of ["LH1300", "TK0001"]) {
    await saveFlight(flightNumber);
    await pressButton("Back");
  }

  await pressTab("Home");
  await pressButton(/^Changing planes here\?/);
  await pressButton("Yes, on one booking");
  await expectText("Comfortable");

  await pressButton(/^About 3 h in the city/);
  await expectText("Check whether you need a visa.");
  await pressButton("Back");

  const delayedArrival = {
    ...arrival,
    status: "delayed",
    estimatedTime: "2027-01-09T13:05:00+03:00",
  };
  await advanceJourney(app, "2027-01-09T09:00:00+03:00", [delayedArrival, departure]);
  await expectText("Tight");
  await expectText("2–38 min to spare");
});

it("tells a meeter when to be in the arrivals hall and where to park", async () => {
  const arrival = buildArrival({ status: "on_time" });
  const meetingArticle = buildArticle({
    id: "meeting-passengers",
    section: "parking",
    body: { en: "<p>Wait at door 9.</p>", tr: "" },
  });
  const app = await renderApp({ data: { flights: [arrival], articles: [meetingArticle] } });

  await saveFlight("LH1300");
  await expectTaggedFlightIds(app.server, ["lh1300"]);
  await expectText("18:45–19:25");

  const delayedArrival = {
    ...arrival,
    status: "delayed",
    estimatedTime: "2027-01-09T18:35:00+03:00",
  };
  await advanceJourney(app, "2027-01-09T17:00:00+03:00", [delayedArrival]);
  await expectText("19:15–19:55");

  await pressButton(/^Where to park and meet/);
  await expectText("Wait at door 9.");
});
