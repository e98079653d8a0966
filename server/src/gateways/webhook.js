export const DELIVERY_TIMEOUT_MS = 10_000;

/** Posts `payload` as JSON. Errors omit `url`, which may hold a secret. */
export async function postToWebhook(url, payload) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(payload),
    redirect: "error",
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
  });
  // An unread body would keep the connection out of the pool.
  await response.body?.cancel();
  if (!response.ok) throw new Error(`Webhook responded with status ${response.status}`);
}
