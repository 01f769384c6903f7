import express, { type Express } from "express";

import type { AdCache } from "./ads/ad-cache";
import type { AirlineCache } from "./airlines/airline-cache";
import type { AlertService } from "./alerts/alert-service";
import { createStaffAuth } from "./auth/staff-auth";
import type { ContentCache } from "./content/content-cache";
import type { ServerContext } from "./context";
import type { FlightCache } from "./flights/flight-cache";
import { createRequestTimer } from "./metrics/request-metrics";
import { createErrorHandler, rejectUnknownRoute } from "./middleware/error-handler";
import { allowAnyOrigin } from "./middleware/public-cors";
import { setSecurityHeaders } from "./middleware/security-headers";
import { createAdsRouter } from "./routes/ads";
import { createAirlinesRouter } from "./routes/airlines";
import { createArticlesRouter } from "./routes/articles";
import { createAuthRouter } from "./routes/auth";
import { createCityGuideRouter } from "./routes/city-guide";
import { createDeviceRouter } from "./routes/device";
import { createFlightsRouter } from "./routes/flights";
import { createHealthRouter } from "./routes/health";
import { createMediaRouter } from "./routes/media";
import { createPlacesRouter } from "./routes/places";
import { createStaffRouter } from "./routes/staff";
import { createWeatherRouter } from "./routes/weather";
import type { WeatherCache } from "./weather/weather-cache";

interface AppDependencies extends ServerContext {
  alertService: AlertService;
  flightCache: FlightCache;
  airlineCache: AirlineCache;
  contentCache: ContentCache;
  adCache: AdCache;
  weatherCache: WeatherCache;
}

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger, clock, contentCache, metricsRegistry } = dependencies;
  const staffAuth = createStaffAuth(dependencies);
  const staffRouters = {
    "/api/auth": createAuthRouter(dependencies, staffAuth),
    "/staff": createStaffRouter(dependencies, staffAuth),
  };
  const publicRouters = {
    "/flights": createFlightsRouter(dependencies.flightCache, clock),
    "/airlines": createAirlinesRouter(dependencies.airlineCache),
    "/media": createMediaRouter(dependencies, contentCache),
    "/places": createPlacesRouter(contentCache),
    "/articles": createArticlesRouter(contentCache),
    "/cityguide": createCityGuideRouter(contentCache),
    "/weather": createWeatherRouter(dependencies.weatherCache, clock),
    "/ads": createAdsRouter(dependencies.adCache, clock),
    "/device": createDeviceRouter(dependencies, dependencies.alertService),
    "/health": createHealthRouter(clock),
  };

  const app = express();
  app.set("trust proxy", config.TRUST_PROXY);
  app.use(createRequestTimer(metricsRegistry, Object.keys({ ...staffRouters, ...publicRouters })));
  app.use(setSecurityHeaders);

  // These use cookies, so they end their requests before any CORS header is set.
  for (const [path, router] of Object.entries(staffRouters)) app.use(path, router);
  app.use(allowAnyOrigin);
  for (const [path, router] of Object.entries(publicRouters)) app.use(path, router);

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
