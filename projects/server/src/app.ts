import express, { type Express } from "express";

import type { AdCache } from "./ads/ad-cache";
import type { AirlineCache } from "./airlines/airline-cache";
import type { AlertService } from "./alerts/alert-service";
import { createStaffAuth } from "./auth/staff-auth";
import type { ContentCache } from "./content/content-cache";
import type { ServerContext } from "./context";
import type { FlightCache } from "./flights/flight-cache";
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
  const { config, logger, clock, database, contentCache } = dependencies;
  const app = express();
  app.set("trust proxy", config.TRUST_PROXY);
  app.use(setSecurityHeaders);

  // These use cookies, so they end their requests before any CORS header is set.
  const staffAuth = createStaffAuth(dependencies);
  app.use("/api/auth", createAuthRouter(dependencies, staffAuth));
  app.use("/staff", createStaffRouter(dependencies, staffAuth));

  app.use(allowAnyOrigin);
  app.use("/flights", createFlightsRouter(dependencies.flightCache, clock));
  app.use("/airlines", createAirlinesRouter(dependencies.airlineCache));
  app.use("/media", createMediaRouter(database, contentCache));
  app.use("/places", createPlacesRouter(contentCache));
  app.use("/articles", createArticlesRouter(contentCache));
  app.use("/cityguide", createCityGuideRouter(contentCache));
  app.use("/weather", createWeatherRouter(dependencies.weatherCache, clock));
  app.use("/ads", createAdsRouter(dependencies.adCache, clock));
  app.use("/device", createDeviceRouter(dependencies, dependencies.alertService));
  app.use("/health", createHealthRouter(clock));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
