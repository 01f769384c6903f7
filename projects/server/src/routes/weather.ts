import { millisecondsInHour } from "date-fns/constants";
import { Router } from "express";

import type { Clock } from "../context";
import { HttpError } from "../http/http-error";
import { sendSnapshot } from "../http/snapshot";
import type { WeatherCache } from "../weather/weather-cache";

const MAX_OBSERVATION_AGE_MS = 2 * millisecondsInHour;

// The age is absolute: a METAR has no month, so one that is weeks old can be dated in the future.
function isCurrent(observedAt: Date, now: Date): boolean {
  return Math.abs(now.getTime() - observedAt.getTime()) <= MAX_OBSERVATION_AGE_MS;
}

export function createWeatherRouter(weatherCache: WeatherCache, clock: Clock): Router {
  return Router().get("/", (request, response) => {
    const weather = weatherCache.getValue();
    if (!weather || !isCurrent(weather.observedAt, clock.getNow())) {
      throw new HttpError(503, "weather_unavailable", "No current weather observation");
    }
    sendSnapshot(request, response, weather.snapshot);
  });
}
