import { ApiError } from "../../http/errors.js";

export function addHealthRoutes(router, { pool, logger }) {
  router.get("/health", async (request, response) => {
    try {
      await pool.query("SELECT 1");
    } catch (error) {
      logger.warn({ err: error }, "Health check failed");
      throw new ApiError(503, "unavailable", "The database is unavailable");
    }
    response.json({ status: "ok" });
  });
}
