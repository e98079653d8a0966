import { RuleError } from "@doodhbahi/domain/errors";
import { isDatabaseUnavailable } from "../db/pool.js";
import { ApiError, createFieldError } from "./errors.js";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns the ApiError for a failure that the caller caused, or null for any other failure. */
function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof RuleError) {
    return Object.assign(new ApiError(422, error.code, error.message), { details: error.details });
  }
  if (error.type === "entity.too.large") {
    return new ApiError(
      413,
      "too_large",
      `body exceeds the limit of ${error.limit / BYTES_PER_MEGABYTE} MB`,
    );
  }
  // The parser's own message quotes the body, which can hold a secret.
  if (error.type === "entity.parse.failed") {
    return createFieldError("body", "invalid", "must be a valid JSON object");
  }
  // Express sets a 4xx status on a path or body that it cannot decode.
  if (error.status >= 400 && error.status < 500) {
    return createFieldError(error instanceof URIError ? "id" : "body", "invalid", error.message);
  }
  return null;
}

/** Returns the result of `processItem()`, or `{ error }` if it refuses that item of a batch. */
export function catchRefusal(processItem) {
  try {
    return processItem();
  } catch (error) {
    const apiError = convertToApiError(error);
    if (!apiError) throw error;
    return { error: apiError };
  }
}

export function handleUnknownRoute(request) {
  throw new ApiError(404, "not_found", `No route for ${request.method} ${request.path}`);
}

export function createErrorHandler(logger) {
  // Express recognises an error handler by its four parameters.
  return function handleError(error, request, response, _next) {
    let apiError = convertToApiError(error);
    if (!apiError) {
      logger.error({ err: error }, "Request failed");
      apiError = isDatabaseUnavailable(error)
        ? new ApiError(503, "unavailable", "The database is unavailable")
        : new ApiError(500, "server_error", "Internal server error");
    }
    if (response.headersSent) response.destroy();
    else response.status(apiError.status).json({ error: apiError });
  };
}
