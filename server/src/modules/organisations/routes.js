import {
  organisationSchema,
  organisationUpdateSchema,
} from "@doodhbahi/domain/schemas/organisations";
import { createAuthenticator } from "../../http/authentication.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { startSession } from "../auth/service.js";
import { changeOrganisation, createOrganisation, getSetupProgress } from "./service.js";

export function addOrganisationRoutes(router, context) {
  const authenticateAdmin = [createAuthenticator(context), requireRole("admin")];

  router.post("/organisations", authenticateAdmin, async (request, response) => {
    await createOrganisation(context, request.scope, parseInput(organisationSchema, request.body));
    response.status(201).json(await startSession(context, request.scope.userId));
  });

  router.patch("/organisations/:id", authenticateAdmin, async (request, response) => {
    const changes = parseInput(organisationUpdateSchema, request.body);
    response.json(await changeOrganisation(context, request.scope, parseIdParam(request), changes));
  });

  router.get("/organisations/:id/setup", authenticateAdmin, async (request, response) => {
    response.json(await getSetupProgress(context, request.scope, parseIdParam(request)));
  });
}
