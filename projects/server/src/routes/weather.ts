import { MAX_OBSERVATION_AGE_MS } from "@leylek/shared";
import { Router } from "express";

import type { Clock } from "../context";
import { HttpError } from "../http/http-error";
import { sendSnapshot } from "../http/snapshot";
import type { WeatherCache } from "../weather/weather-cache";

// The age is absolute: a METAR has no month, so one that is weeks old can be dated in the future.
function isObservationCurrent(observedAt: Date, now: Date): boolean {
  return Math.abs(now.getTime() - observedAt.getTime()) <= MAX_OBSERVATION_AGE_MS;
}

export function createWeatherRouter(weatherCache: WeatherCache, clock: Clock): Router {
  return Router().get("/", (request, response) => {
    const weather = weatherCache.getValue();
    if (!weather || !isObservationCurrent(weather.observedAt, clock.getNow())) {
      throw new HttpError(503, "weather_unavailable", "No current weather observation");
    }
    sendSnapshot(request, response, weather.snapshot);
  });
}
