// The server's entry point for a simulated time: its clock is CLOCK_OFFSET_MS ahead.
import { once } from "node:events";

import { parseConfig } from "@leylek/server/config";
import { createLogger } from "@leylek/server/lib/logger";
import { startServer } from "@leylek/server/server";

import { createOffsetClock } from "./clock";

const config = parseConfig(process.env);
const clock = createOffsetClock(Number(process.env.CLOCK_OFFSET_MS));
const server = await startServer(config, createLogger(config.LOG_LEVEL), clock);

await once(process, "SIGTERM");
await server.stop();
