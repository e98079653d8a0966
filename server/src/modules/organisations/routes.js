import { organisationSchema } from "@doodhbahi/domain/schemas/organisations";
import { createAuthenticator } from "../../http/authentication.js";
import { requireRole } from "../../http/scope.js";
import { parseInput } from "../../http/validation.js";
import { startSession } from "../auth/service.js";
import { createOrganisation } from "./service.js";

export function addOrganisationRoutes(router, context) {
  const authenticateAdmin = [createAuthenticator(context), requireRole("admin")];

  router.post("/organisations", authenticateAdmin, async (request, response) => {
    await createOrganisation(context, request.scope, parseInput(organisationSchema, request.body));
    response.status(201).json(await startSession(context, request.scope.userId));
  });
}
