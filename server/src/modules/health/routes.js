import { ApiError } from "../../http/errors.js";

const QUERY_TIMEOUT_MS = 2000;

export function addHealthRoutes(router, { pool, logger }) {
  router.get("/health", async (request, response) => {
    try {
      await pool.query({ text: "SELECT 1", query_timeout: QUERY_TIMEOUT_MS });
    } catch (error) {
      logger.warn({ err: error }, "Health check failed");
      throw new ApiError(503, "unavailable", "The database is unavailable");
    }
    response.json({ status: "ok" });
  });
}
