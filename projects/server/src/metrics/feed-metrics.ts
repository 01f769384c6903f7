import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { Gauge } from "prom-client";

import type { ServerContext } from "../context";
import { BOARDS } from "../feed/boards";
import type { FlightCache } from "../flights/flight-cache";

/** The age is that of this process's cache, so it also grows while the database is unreachable. */
export function registerFeedAgeGauge(
  { metricsRegistry, clock }: ServerContext,
  flightCache: FlightCache,
): void {
  new Gauge({
    name: "leylek_feed_age_seconds",
    help: "Time since the last successful read of a board. +Inf before the first one.",
    labelNames: ["direction", "scope"],
    registers: [metricsRegistry],
    collect() {
      const { feedCheckTimes } = flightCache.getValue();
      for (const { direction, scope } of BOARDS) {
        const checkedAt = feedCheckTimes[direction][scope];
        const ageSeconds = checkedAt ? differenceInSeconds(clock.getNow(), checkedAt) : Infinity;
        this.set({ direction, scope }, ageSeconds);
      }
    },
  });
}
