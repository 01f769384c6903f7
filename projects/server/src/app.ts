import express, { type Express } from "express";

import type { AirlineCache } from "./airlines/airline-cache";
import type { ServerContext } from "./context";
import type { FlightCache } from "./flights/flight-cache";
import { createErrorHandler, rejectUnknownRoute } from "./middleware/error-handler";
import { allowAnyOrigin } from "./middleware/public-cors";
import { setSecurityHeaders } from "./middleware/security-headers";
import { createAirlinesRouter } from "./routes/airlines";
import { createFlightsRouter } from "./routes/flights";
import { createHealthRouter } from "./routes/health";
import { createMediaRouter } from "./routes/media";

interface AppDependencies extends ServerContext {
  flightCache: FlightCache;
  airlineCache: AirlineCache;
}

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger, clock, database } = dependencies;
  const app = express();
  app.set("trust proxy", config.TRUST_PROXY);
  app.use(setSecurityHeaders);

  app.use(allowAnyOrigin);
  app.use("/flights", createFlightsRouter(dependencies.flightCache, clock));
  app.use("/airlines", createAirlinesRouter(dependencies.airlineCache));
  app.use("/media", createMediaRouter(database));
  app.use("/health", createHealthRouter(clock));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
