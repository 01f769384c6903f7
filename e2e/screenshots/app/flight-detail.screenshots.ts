import { buildCodeshare, buildFlight } from "@leylek/fixtures/factories";

import { test } from "./screenshot-test";

test("changed gate", async ({ page, launchApp, captureScreen }) => {
  const flight = buildFlight({
    status: "on_time",
    passengerInstruction: "go_to_gate",
    checkInCounters: "F-H",
    gate: "F7",
    previousGate: "A11",
    codeshares: [buildCodeshare(), buildCodeshare({ carrierCode: "6E", flightNumber: "6E4015" })],
  });
  await launchApp({ path: "/flights/tk0001", data: { flights: [flight] } });
  await captureScreen("flight-detail-gate-changed", page.getByText("IndiGo"));
});
