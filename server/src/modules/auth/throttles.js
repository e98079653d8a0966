import { createHash } from "node:crypto";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../../http/errors.js";

const QUARTER_HOUR_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

function hashKey(key) {
  return createHash("sha256").update(String(key)).digest("base64url");
}

function createThrottle(pool, keyPrefix, maxAttemptCount, windowSeconds) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    keyPrefix,
    points: maxAttemptCount,
    duration: windowSeconds,
  });
  return {
    async consume(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `Exceeded the limit of ${maxAttemptCount} attempts in ${windowSeconds} s`;
        const details = { retry_after_seconds: Math.ceil(rejection.msBeforeNext / 1000) };
        throw Object.assign(new ApiError(429, "throttled", message), { details });
      }
    },
    reset: (key) => limiter.delete(hashKey(key)),
  };
}

export function createThrottles(pool) {
  return {
    codeRequest: createThrottle(pool, "code_request", 5, QUARTER_HOUR_SECONDS),
    // Each code allows 5 guesses, so this bounds the guesses at an account to 100 a day.
    dailyCodeRequest: createThrottle(pool, "daily_code_request", 20, DAY_SECONDS),
    password: createThrottle(pool, "password", 10, QUARTER_HOUR_SECONDS),
    // High, because mobile carriers put many subscribers behind one IP address.
    address: createThrottle(pool, "address", 3000, QUARTER_HOUR_SECONDS),
  };
}
