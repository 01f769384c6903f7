import { afterAll, beforeAll, describe, vi } from "vitest";

import { DEPARTURES_PATH } from "../support/api-paths";
import { createApiClient } from "./api-client";
import { CONTRACT_TARGETS } from "./contract-targets";
import { defineDeviceContract } from "./device-contract";
import { buildContractRows, defineFlightContract } from "./flight-contract";
import { defineResourceContract } from "./resource-contract";

describe.each(CONTRACT_TARGETS)("%s", (_name, startTarget) => {
  let target;
  const api = createApiClient(() => target.url);

  async function hasLoadedData() {
    const [{ flights }, { ads }, weather] = await Promise.all(
      [DEPARTURES_PATH, "/ads", "/weather"].map(api.getJson),
    );
    return flights.length > 0 && ads.length > 0 && "tempC" in weather;
  }

  beforeAll(async () => {
    target = await startTarget(buildContractRows());
    await vi.waitUntil(hasLoadedData, { timeout: 60_000 });
  }, 240_000);
  afterAll(() => target.stop());

  describe("resources", () => defineResourceContract(api));
  describe("flights", () => defineFlightContract(api, (rows) => target.setRows(rows)));
  describe("devices", () => defineDeviceContract(api));
});
