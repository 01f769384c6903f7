import { buildWeather, createTestClock } from "@leylek/fixtures/factories";
import { startFixtureServer } from "@leylek/fixtures/server";
import { startBackend } from "@leylek/launcher/backend";
import { loadSampleContent } from "@leylek/launcher/sample-data/sample-content";
import { createFlightMapper } from "@leylek/launcher/sample-data/sample-flights";
import { insertSampleAds } from "@leylek/launcher/seed-steps";

const START_TIME = "2027-01-09T13:52:00+03:00";

async function startRealTarget(rows) {
  const backend = await startBackend({ startTime: START_TIME, feed: { rows } });
  await insertSampleAds(backend);
  return { url: backend.url, setRows: backend.feed.setRows, stop: backend.stop };
}

async function startFixtureTarget(rows) {
  const clock = createTestClock(START_TIME);
  const server = await startFixtureServer({ clock, data: { weather: buildWeather() } });
  const mapFlights = createFlightMapper(server.url);
  const setRows = (nextRows) => server.setData(mapFlights(nextRows, clock.getNow()));
  server.setData(await loadSampleContent(server.url, clock.getNow()));
  setRows(rows);
  return { url: server.url, setRows, stop: server.stop };
}

/** Each serves the given feed rows, the initial content, the sample ads and a weather report. */
export const CONTRACT_TARGETS = [
  ["real server", startRealTarget],
  ["fixture server", startFixtureTarget],
];
