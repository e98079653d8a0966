import { STAFF_ROLES } from "@doodhbahi/domain/constants";
import * as schemas from "@doodhbahi/domain/schemas/accounts";
import { createAuthenticator } from "../../http/authentication.js";
import { requireRole } from "../../http/scope.js";
import { normalisePhone, parseInput } from "../../http/validation.js";
import { updateLanguage } from "../users/queries.js";
import { requestCode } from "./codes.js";
import { deleteSession } from "./queries.js";
import * as service from "./service.js";
import { createThrottles } from "./throttles.js";

export function addAuthRoutes(router, context) {
  const authenticateRequest = createAuthenticator(context);
  const authenticateStaff = [authenticateRequest, requireRole(...STAFF_ROLES)];
  const throttles = createThrottles(context.pool);

  // Precedes the address throttle, so that other callers cannot prevent a sign-out.
  router.post("/auth/logout", authenticateRequest, async (request, response) => {
    await deleteSession(context.pool, request.scope.sessionId);
    response.status(204).end();
  });

  router.use("/auth", async (request, response, next) => {
    await throttles.address.consume(request.ip);
    next();
  });

  router.get("/auth/options", (request, response) => {
    response.json({ sms_enabled: context.gateways.codeDelivery.isSmsEnabled });
  });

  router.post("/auth/otp/request", async (request, response) => {
    const recipient = parseInput(schemas.codeRequestSchema, request.body);
    recipient.phone = normalisePhone(recipient.phone, context.config);
    const destination = recipient.email ?? recipient.phone;
    await throttles.codeRequest.consume(destination);
    await throttles.dailyCodeRequest.consume(destination);
    await requestCode(context, recipient);
    response.status(202).json({});
  });

  router.post("/auth/otp/verify", async (request, response) => {
    const { email, phone, code } = parseInput(schemas.codeVerificationSchema, request.body);
    const destination = email ?? normalisePhone(phone, context.config);
    response.json({ sessions: await service.signInWithCode(context, destination, code) });
  });

  router.post("/auth/register", async (request, response) => {
    const registration = parseInput(schemas.registrationSchema, request.body);
    response.status(201).json(await service.registerAdmin(context, registration));
  });

  router.post("/auth/login", async (request, response) => {
    const credentials = parseInput(schemas.loginSchema, request.body);
    await throttles.password.consume(credentials.email);
    const session = await service.signInWithPassword(context, credentials);
    await throttles.password.reset(credentials.email);
    response.json(session);
  });

  router.post("/auth/password/reset", async (request, response) => {
    const reset = parseInput(schemas.passwordResetSchema, request.body);
    const session = await service.resetPassword(context, reset);
    await throttles.password.reset(reset.email);
    response.json(session);
  });

  router.post("/auth/password/change", authenticateStaff, async (request, response) => {
    const change = parseInput(schemas.passwordChangeSchema, request.body);
    await throttles.password.consume(request.scope.userId);
    await service.changePassword(context, request.scope, change);
    await throttles.password.reset(request.scope.userId);
    response.status(204).end();
  });

  router.get("/me", authenticateRequest, async (request, response) => {
    response.json(await service.getAccount(context, request.scope.userId));
  });

  router.patch("/me", authenticateRequest, async (request, response) => {
    const { language } = parseInput(schemas.preferencesSchema, request.body);
    await updateLanguage(context.pool, request.scope, language);
    response.json(await service.getAccount(context, request.scope.userId));
  });
}
