// Runs without a store, because the background task has none.
import { createHttpClient } from "../api/httpClient";
import { loadSession } from "./sessionStorage";
import { loadSettings } from "./settings";

const POLLED_NOTIFICATION_COUNT = 20;

// The foreground timer and the background task can overlap, and must not both show one event.
let latestPoll = Promise.resolve();

/** Records whether the server pushes to this phone, in which case polling shows nothing. */
export function savePushState({ storage }, userId, isPushActive) {
  return storage.setItem(`inbox/${userId}/isPushActive`, JSON.stringify(isPushActive));
}

/** Shows the account's new notifications if `canShow`, and returns whether there were any. */
async function pollInbox({ apiUrl, storage, notifications }, { token, user }, canShow) {
  const { items } = await createHttpClient({ apiUrl, token }).get("/notifications", {
    params: { limit: POLLED_NOTIFICATION_COUNT },
  });
  const seenKey = `inbox/${user.id}/seenIds`;
  const seenIds = JSON.parse(await storage.getItem(seenKey));
  await storage.setItem(seenKey, JSON.stringify(items.map(({ id }) => id)));
  // The first poll on a phone only sets the baseline.
  const newItems = seenIds ? items.filter(({ id }) => !seenIds.includes(id)) : [];

  const isPushActive = JSON.parse(await storage.getItem(`inbox/${user.id}/isPushActive`));
  if (canShow && !isPushActive) {
    for (const { id, user_id, title, body, record_type, record_id } of newItems
      .filter(({ read }) => !read)
      .reverse()) {
      await notifications.show({ id, title, body, data: { id, user_id, record_type, record_id } });
    }
  }
  return newItems.length > 0;
}

async function pollEveryAccount(adapters) {
  const [{ accounts }, settings] = await Promise.all([
    loadSession(adapters),
    loadSettings(adapters),
  ]);
  const canShow =
    settings.areNotificationsEnabled && (await adapters.notifications.hasPermission());
  // An account whose request fails is polled again next time.
  const results = await Promise.allSettled(
    accounts.map((account) => pollInbox(adapters, account, canShow)),
  );
  return results.some(({ value }) => value);
}

/** Polls the inbox of every account on the phone. Resolves to whether anything is new. */
export function pollInboxes(adapters) {
  const startPoll = () => pollEveryAccount(adapters);
  latestPoll = latestPoll.then(startPoll, startPoll);
  return latestPoll;
}
