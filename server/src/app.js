import compression from "compression";
import express from "express";
import helmet from "helmet";
import { createAuthenticator, requireOrganisation } from "./http/authentication.js";
import { createErrorHandler, handleUnknownRoute } from "./http/errorHandler.js";
import { createRequestLogger } from "./http/requestLogger.js";
import { ACCOUNT_ROUTES, ORGANISATION_ROUTES } from "./routes.js";

/** @param context `{ pool, config, gateways, clock, logger }`, which every module receives */
export function createApp(context) {
  const app = express();
  app.set("trust proxy", context.config.trustProxy);
  app.set("etag", false);

  app.use(createRequestLogger(context.logger), helmet(), compression(), disableCaching);
  app.use("/rate-charts", express.json({ limit: "4mb" }));
  app.use(express.json({ limit: "1mb" }));

  for (const addRoutes of ACCOUNT_ROUTES) addRoutes(app, context);
  app.use(createAuthenticator(context), requireOrganisation);
  for (const addRoutes of ORGANISATION_ROUTES) addRoutes(app, context);

  app.use(handleUnknownRoute, createErrorHandler(context.logger));
  return app;
}

/** Keeps responses, some of which hold bank account numbers, out of the phone's HTTP cache. */
function disableCaching(request, response, next) {
  response.set("Cache-Control", "no-store");
  next();
}
