import { readBody } from "./fixtures.js";

/** Follows `next_cursor` and returns the items of every page. */
export async function readAllItems(client, path, query) {
  const items = [];
  let cursor;
  do {
    const page = await readBody(client.get(path, { ...query, cursor }));
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}

/** Returns one array per record, with the values of `fields`. */
export function pickColumns(records, ...fields) {
  return records.map((record) => fields.map((field) => record[field]));
}

/** Returns the client's notifications of `event`, newest first. */
export async function readNotifications(client, event) {
  const notifications = await readAllItems(client, "/notifications");
  return notifications.filter((notification) => notification.event === event);
}
