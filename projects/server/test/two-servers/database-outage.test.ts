import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import { RECOVERY_TIMEOUT_MS, startServerPair } from "../support/server-pair";

const POLL_OPTIONS = { timeout: RECOVERY_TIMEOUT_MS };
// The outage lasts until each server has detected it and has failed to reconnect this often.
const MIN_REFUSAL_COUNT = 8;

vi.setConfig({ testTimeout: RECOVERY_TIMEOUT_MS, hookTimeout: RECOVERY_TIMEOUT_MS });

describe.each([
  ["closed", (proxy) => proxy.closeConnections()],
  ["stalled", (proxy) => proxy.stallConnections()],
])("with %s database connections", (_fault, cutConnections) => {
  let pair;
  let tokens;
  let outageStartMs;

  beforeAll(async () => {
    pair = await startServerPair();
    tokens = await pair.addDevices(1);
  });
  afterAll(() => pair.stop());

  beforeAll(async () => {
    for (const { proxy } of pair.servers) cutConnections(proxy);
    outageStartMs = Math.max(...pair.servers.map(({ clock }) => clock.getNow().getTime()));
    pair.publishGate("F7");
    await vi.waitUntil(
      () => pair.servers.every(({ proxy }) => proxy.getRefusalCount() >= MIN_REFUSAL_COUNT),
      POLL_OPTIONS,
    );
  });

  describe.each([0, 1])("server %i during the outage", (serverIndex) => {
    it("serves the last flight list", async () => {
      expect(await pair.servers[serverIndex].getFlight()).toMatchObject({ gate: "A11" });
    });

    it("dates the list before the outage", async () => {
      const checkedAt = await pair.servers[serverIndex].getFeedCheckedAt();

      expect(Date.parse(checkedAt)).toBeLessThanOrEqual(outageStartMs);
    });
  });

  describe("after the outage", () => {
    beforeAll(() => {
      for (const { proxy } of pair.servers) proxy.acceptConnections();
    });

    it.each([0, 1])("serves the missed change from server %i", async (serverIndex) => {
      const { getFlight } = pair.servers[serverIndex];

      await expect.poll(getFlight, POLL_OPTIONS).toMatchObject({ gate: "F7" });
    });

    it("sends the alert for the missed change", async () => {
      await expect.poll(() => pair.listAlertedTokens("F7"), POLL_OPTIONS).toEqual(tokens);
    });

    it("takes over the polling when only the polling server is cut off", async () => {
      const [pollingServer, standbyServer] = await pair.waitForPollingServer();

      cutConnections(pollingServer.proxy);
      pair.publishGate("B5");

      await expect.poll(standbyServer.getFlight, POLL_OPTIONS).toMatchObject({ gate: "B5" });
    });
  });
});
