import { type PushPlatform, pushPlatformSchema } from "@leylek/shared";
import { withTimeout } from "es-toolkit";
import { Counter, Gauge, type Registry } from "prom-client";

import type { ServerContext } from "../context";
import type { PushOutcome } from "../push/push-sender";

const QUEUE_DEPTH_TIMEOUT_MS = 3000;
const OUTCOME_TYPES: PushOutcome["type"][] = ["accepted", "retryable", "rejected", "unregistered"];

export type PushOutcomeCounter = (platform: PushPlatform, outcome: PushOutcome) => void;

export function createPushOutcomeCounter(registry: Registry): PushOutcomeCounter {
  const attempts = new Counter({
    name: "leylek_push_attempts_total",
    help: "Push messages that this process has sent, by the outcome of the attempt.",
    labelNames: ["platform", "outcome"],
    registers: [registry],
  });
  // rate() misses the first increment of a series that does not start at zero.
  for (const platform of pushPlatformSchema.options) {
    for (const outcome of OUTCOME_TYPES) attempts.inc({ platform, outcome }, 0);
  }
  return (platform, outcome) => attempts.inc({ platform, outcome: outcome.type });
}

/** A failure of `readQueueDepth` does not fail the scrape, which also reports the feed's age. */
export function registerQueueDepthGauge(
  { metricsRegistry, logger }: ServerContext,
  readQueueDepth: () => Promise<number>,
): void {
  new Gauge({
    name: "leylek_alert_queue_depth",
    help: "Tags that wait for a queued job or a retry, on all servers. NaN without the database.",
    registers: [metricsRegistry],
    async collect() {
      try {
        this.set(await withTimeout(readQueueDepth, QUEUE_DEPTH_TIMEOUT_MS));
      } catch (error) {
        logger.warn({ err: error }, "alert queue depth unavailable");
        this.set(NaN);
      }
    },
  });
}
