import { startBackend } from "@leylek/launcher/backend";
import { buildFeedRow } from "@leylek/simulators/feed";

const backend = await startBackend({
  startTime: "2027-01-09T13:52:00+03:00",
  feed: { rows: [buildFeedRow({ gate: "A11" })] },
  onPushMessage: (message) => process.send(message),
});
await backend.waitForFlights();

process.on("message", (rowChanges) => backend.feed.updateFlight("TK0001", rowChanges));
process.on("disconnect", () => backend.stop());
process.send({ url: backend.url });
