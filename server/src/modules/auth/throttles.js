import { createHash } from "node:crypto";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../../http/errors.js";

const WINDOW_SECONDS = 15 * 60;

function hashKey(key) {
  return createHash("sha256").update(String(key)).digest("base64url");
}

function createThrottle(pool, keyPrefix, points) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    keyPrefix,
    points,
    duration: WINDOW_SECONDS,
  });
  return {
    async consume(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          429,
          "throttled",
          `Exceeded the limit of ${points} attempts in ${WINDOW_SECONDS} s`,
        );
      }
    },
    reset: (key) => limiter.delete(hashKey(key)),
  };
}

export function createThrottles(pool) {
  return {
    codeRequest: createThrottle(pool, "code_request", 5),
    password: createThrottle(pool, "password", 10),
    // High, because mobile carriers put many subscribers behind one IP address.
    address: createThrottle(pool, "address", 3000),
  };
}
