/** Logs the route pattern only: URLs, headers and bodies can hold personal data or secrets. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startMs = performance.now();
    response.once("close", () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          duration_ms: Math.round(performance.now() - startMs),
          user_id: request.scope?.userId,
        },
        "Request complete",
      );
    });
    next();
  };
}
