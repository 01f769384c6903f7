// The child process of the app's Jest tests. It sends its URL and then each push message, and
// applies each message from its parent to the feed's one row.
import { buildFeedRow } from "@leylek/simulators/feed";

import { startBackend } from "./backend";

const row = buildFeedRow({ gate: "A11" });
const backend = await startBackend({
  startTime: "2027-01-09T13:52:00+03:00",
  feed: { rows: [row] },
  onPushMessage: (message) => process.send?.(message),
});
await backend.waitForFlights();

process.on("message", (rowChanges: Partial<typeof row>) => {
  backend.feed.updateFlight(row.flightNumber, rowChanges);
});
process.on("disconnect", () => void backend.stop());
process.send?.({ url: backend.url });
