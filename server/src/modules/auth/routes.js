import {
  codeRequestSchema,
  loginSchema,
  registrationSchema,
} from "@doodhbahi/domain/schemas/accounts";
import { createAuthenticator } from "../../http/authentication.js";
import { parseInput } from "../../http/validation.js";
import { sendEmailCode } from "./codes.js";
import { deleteSession } from "./queries.js";
import { getAccount, registerAdmin, signInWithPassword } from "./service.js";
import { createThrottles } from "./throttles.js";

export function addAuthRoutes(router, context) {
  const authenticateRequest = createAuthenticator(context);
  const throttles = createThrottles(context.pool);

  router.use("/auth", async (request, response, next) => {
    await throttles.address.consume(request.ip);
    next();
  });

  router.post("/auth/otp/request", async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await throttles.codeRequest.consume(email);
    await sendEmailCode(context, email);
    response.status(202).json({});
  });

  router.post("/auth/register", async (request, response) => {
    response
      .status(201)
      .json(await registerAdmin(context, parseInput(registrationSchema, request.body)));
  });

  router.post("/auth/login", async (request, response) => {
    const credentials = parseInput(loginSchema, request.body);
    await throttles.password.consume(credentials.email);
    const session = await signInWithPassword(context, credentials);
    await throttles.password.reset(credentials.email);
    response.json(session);
  });

  router.post("/auth/logout", authenticateRequest, async (request, response) => {
    await deleteSession(context.pool, request.scope.sessionId);
    response.status(204).end();
  });

  router.get("/me", authenticateRequest, async (request, response) => {
    response.json(await getAccount(context, request.scope.userId));
  });
}
