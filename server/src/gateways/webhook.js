import { urlToHttpOptions } from "node:url";

export const DELIVERY_TIMEOUT_MS = 10_000;

/**
 * Posts `payload` as JSON, with any credentials in `webhookUrl` as Basic authentication. Errors
 * omit `webhookUrl`, which may hold a secret.
 */
export async function postToWebhook(webhookUrl, payload) {
  const url = new URL(webhookUrl);
  // fetch refuses a URL with credentials, and quotes them in its error.
  const { auth, path } = urlToHttpOptions(url);
  const response = await fetch(url.origin + path, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(auth && { Authorization: `Basic ${Buffer.from(auth).toString("base64")}` }),
    },
    body: JSON.stringify(payload),
    redirect: "error",
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
  });
  // An unread body would keep the connection out of the pool.
  await response.body?.cancel();
  if (!response.ok) throw new Error(`Webhook responded with status ${response.status}`);
}
