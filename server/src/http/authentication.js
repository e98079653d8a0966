import { resolveScope } from "../modules/auth/sessions.js";
import { ApiError } from "./errors.js";

/** Returns middleware that sets `request.scope` from the bearer token, or responds 401. */
export function createAuthenticator(context) {
  return async function authenticateRequest(request, response, next) {
    const token = request.get("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
    request.scope = token && (await resolveScope(context, token));
    if (!request.scope)
      throw new ApiError(
        401,
        "unauthenticated",
        "The Authorization header holds no valid session token",
      );
    next();
  };
}

export function requireOrganisation(request, response, next) {
  if (!request.scope.orgId)
    throw new ApiError(403, "forbidden", "The user has no organisation; call POST /organisations");
  next();
}
