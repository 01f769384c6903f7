import express from "express";
import { collectDefaultMetrics } from "prom-client";

import type { ServerContext } from "../context";
import { startListener } from "../http/listener";
import type { BackgroundTask } from "../lib/periodic-task";
import { createErrorHandler, rejectUnknownRoute } from "../middleware/error-handler";

/**
 * Serves GET /metrics on METRICS_HOST and METRICS_PORT, apart from the public API. Returns null
 * when the port is unset or unavailable: the API runs without metrics.
 */
export async function startMetricsListener({
  config,
  logger,
  metricsRegistry,
}: ServerContext): Promise<BackgroundTask | null> {
  const { METRICS_HOST: host, METRICS_PORT: port } = config;
  if (port === undefined) return null;

  collectDefaultMetrics({ register: metricsRegistry });
  const app = express();
  app.get("/metrics", async (_request, response) => {
    response.type(metricsRegistry.contentType).end(await metricsRegistry.metrics());
  });
  app.use(rejectUnknownRoute, createErrorHandler(logger));

  try {
    const listener = await startListener(app, host, port);
    logger.info({ port: listener.port }, "metrics listening");
    return listener;
  } catch (error) {
    logger.error({ err: error }, "metrics are off: cannot listen on METRICS_HOST and METRICS_PORT");
    return null;
  }
}
