import { MAX_PAGE_SIZE } from "@doodhbahi/domain/constants";
import axios from "axios";
import { AppError } from "../utils/AppError";

const REQUEST_TIMEOUT_MS = 15_000;

/** Drops the axios error, whose request configuration holds the token and the body. */
function convertToAppError({ code, config, response }) {
  // Android reports a timeout as a network error, so the elapsed time tells them apart.
  const hasTimedOut = code === "ECONNABORTED" || Date.now() - config?.sentAtMs >= config?.timeout;
  if (!response) return new AppError(hasTimedOut ? "timeout" : "offline");
  const { status, data } = response;
  return new AppError(data?.error?.code ?? "server_error", { ...data?.error, status });
}

export function buildAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns an axios instance whose calls resolve to the response body or reject with an AppError. */
export function createHttpClient({ apiUrl, token, onUnauthenticated }) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: buildAuthorizationHeaders(token),
  });
  client.interceptors.request.use((config) => ({ ...config, sentAtMs: Date.now() }));
  client.interceptors.response.use(
    ({ status, data }) => {
      if (status === 204) return null;
      // A captive portal answers every request with 200 and its own page.
      if (typeof data !== "object") throw new AppError("offline");
      return data;
    },
    (axiosError) => {
      const error = convertToAppError(axiosError);
      if (error.code === "unauthenticated") onUnauthenticated?.();
      throw error;
    },
  );
  return client;
}

/** Returns the items of every page of a list. `onProgress` receives the count so far. */
export async function fetchAllPages(http, url, params, onProgress) {
  const items = [];
  let cursor;
  do {
    const page = await http.get(url, { params: { limit: MAX_PAGE_SIZE, ...params, cursor } });
    items.push(...page.items);
    onProgress?.(items.length);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
