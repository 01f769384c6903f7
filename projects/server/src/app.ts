import express, { type Express } from "express";

import type { ServerContext } from "./context";
import { createErrorHandler, rejectUnknownRoute } from "./middleware/error-handler";
import { allowAnyOrigin } from "./middleware/public-cors";
import { setSecurityHeaders } from "./middleware/security-headers";
import { createHealthRouter } from "./routes/health";
import { createMediaRouter } from "./routes/media";

type AppDependencies = ServerContext;

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger, clock, database } = dependencies;
  const app = express();
  app.set("trust proxy", config.TRUST_PROXY);
  app.use(setSecurityHeaders);

  app.use(allowAnyOrigin);
  app.use("/media", createMediaRouter(database));
  app.use("/health", createHealthRouter(clock));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
