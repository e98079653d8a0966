import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${getValue} returned no truthy value within ${TIMEOUT_MS} ms`);
}
