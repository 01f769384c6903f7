import { afterAll, beforeAll, expect, it } from "vitest";

import { DEPARTURES_PATH } from "../support/api-paths";
import { RECOVERY_TIMEOUT_MS, startServerPair } from "../support/server-pair";

const BOARD_COUNT = 4;

let pair;
beforeAll(async () => {
  pair = await startServerPair();
}, RECOVERY_TIMEOUT_MS);
afterAll(() => pair.stop());

async function waitForPolls(pollCount) {
  const [{ feed }] = await pair.waitForPollingServer();
  await expect.poll(() => feed.requests.length).toBeGreaterThan(pollCount * BOARD_COUNT);
}

it("polls the feed from one server only", async () => {
  await waitForPolls(2);

  expect(pair.servers.filter(({ feed }) => feed.requests.length > 0)).toHaveLength(1);
});

it.each([DEPARTURES_PATH, "/airlines", "/places", "/articles", "/cityguide", "/ads"])(
  "gives %s the same ETag on both servers",
  async (path) => {
    const [firstServer, secondServer] = pair.servers;
    const etag = (await firstServer.sendRequest(path)).headers.get("etag");

    const response = await secondServer.sendRequest(path, { headers: { "If-None-Match": etag } });

    expect(response.status).toBe(304);
  },
);

it("answers the other server's revision with a delta", async () => {
  const [firstServer, secondServer] = pair.servers;
  const { revision } = await firstServer.getJson(DEPARTURES_PATH);
  pair.publishGate("B5");
  for (const { getFlight } of pair.servers) {
    await expect.poll(getFlight).toMatchObject({ gate: "B5" });
  }

  const delta = await secondServer.getJson(`${DEPARTURES_PATH}&sinceRevision=${revision}`);

  expect(delta).toMatchObject({
    isDelta: true,
    flights: [{ operatingFlightNumber: "TK0001", gate: "B5" }],
    removedIds: [],
  });
});

it("sends each alert once", async () => {
  const tokens = await pair.addDevices(40);
  const gates = ["F1", "F2", "F3", "F4"];

  for (const gate of gates) {
    pair.publishGate(gate);
    await expect.poll(() => new Set(pair.listAlertedTokens(gate))).toEqual(new Set(tokens));
  }
  await waitForPolls(2);

  expect(gates.map((gate) => pair.listAlertedTokens(gate).length)).toEqual([40, 40, 40, 40]);
});
