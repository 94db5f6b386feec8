import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";

import { authRoutes } from "./auth/routes.ts";
import { catalogRoutes } from "./catalog/routes.ts";
import { closetRoutes } from "./closets/routes.ts";
import { countRoutes } from "./counts/routes.ts";
import { confirmationRoute } from "./cxml/confirmation-route.ts";
import type { AppDependencies } from "./dependencies.ts";
import { handleError, rejectUnknownRoute } from "./http/error-handler.ts";
import { healthRoute } from "./http/health-route.ts";
import { createRequestLogger } from "./http/request-logger.ts";
import { createRouter } from "./http/router.ts";
import { orderRoutes } from "./orders/routes.ts";

export const routes = [
  ...authRoutes,
  ...closetRoutes,
  ...countRoutes,
  ...catalogRoutes,
  ...orderRoutes,
  confirmationRoute,
  healthRoute,
];

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set("trust proxy", dependencies.trustProxy);
  app.disable("etag");

  app.use(createRequestLogger(dependencies.logger), helmet(), compression(), disableCaching);
  app.use(createRouter(routes, dependencies));
  app.use(rejectUnknownRoute, handleError);
  return app;
}
