import { once } from "node:events";

import { ConfigError, parseConfig } from "./config";
import { createLogger } from "./lib/logger";
import { startServer } from "./server";

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer(config, logger, { getNow: () => new Date() });

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  await server.stop();
  logger.info("server stopped");
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
