import { setTimeout } from "node:timers/promises";
import { getToday } from "./clock.js";
import { deleteOldJobRuns, runOnce } from "./db/jobRuns.js";
import { deleteExpiredCredentials } from "./modules/auth/queries.js";
import { SESSION_LIFETIME_MS } from "./modules/auth/sessions.js";
import { sendDueDigests } from "./modules/notifications/digest.js";
import { deleteNotificationsBefore } from "./modules/notifications/queries.js";
import { sendPendingPushes } from "./modules/notifications/service.js";
import { repriceMarkedSites } from "./modules/repricing/service.js";

const NOTIFICATION_RETENTION_MS = 90 * 24 * 60 * 60 * 1000;

export function deleteExpiredRows({ pool, clock }) {
  const now = clock.now();
  return runOnce(pool, `cleanup/${getToday(clock, "UTC")}`, async (client) => {
    await deleteNotificationsBefore(client, new Date(now - NOTIFICATION_RETENTION_MS));
    await deleteExpiredCredentials(client, {
      now,
      oldestSessionUse: new Date(now - SESSION_LIFETIME_MS),
    });
    await deleteOldJobRuns(client);
  });
}

const JOBS = [
  { name: "push", intervalMs: 1000, run: sendPendingPushes },
  {
    name: "repricing",
    intervalMs: 3000,
    run: ({ pool }) => repriceMarkedSites(pool, { timeLimitMs: 10_000 }),
  },
  { name: "digest", intervalMs: 60_000, run: sendDueDigests },
  { name: "cleanup", intervalMs: 600_000, run: deleteExpiredRows },
];

/** Runs the job at once, so that a process that restarts often still completes it. */
async function repeatJob(context, { name, intervalMs, run }, signal) {
  for (let delayMs = 0; !signal.aborted; delayMs = intervalMs) {
    try {
      await setTimeout(delayMs, undefined, { signal });
      await run(context, signal);
    } catch (error) {
      if (!signal.aborted) context.logger.error({ err: error, job: name }, "Job failed");
    }
  }
}

/** Starts the background jobs. The returned function stops them and awaits the running ones. */
export function startJobs(context) {
  const controller = new AbortController();
  const loops = JOBS.map((job) => repeatJob(context, job, controller.signal));
  return async function stopJobs() {
    controller.abort();
    await Promise.all(loops);
  };
}
