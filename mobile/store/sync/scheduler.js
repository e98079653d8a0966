const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Doubles with each failure up to the cap. Jitter keeps phones from retrying in step. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `runTask` on request, never twice at once, and retries it with backoff until `signal`. */
export function createScheduler(runTask, signal) {
  let activeRun = null;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer;
  signal.addEventListener("abort", () => clearTimeout(retryTimer));

  async function runWhileRequested() {
    do {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await runTask();
        failureCount = 0;
      } catch {
        failureCount += 1;
        if (!signal.aborted) retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount));
      }
    } while (isRequested && !signal.aborted);
    activeRun = null;
  }

  /** Resolves once a run that started after this call has ended, with or without success. */
  async function requestRun() {
    if (signal.aborted) return;
    isRequested = true;
    activeRun ??= runWhileRequested();
    await activeRun;
  }

  return { requestRun };
}
