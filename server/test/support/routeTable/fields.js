function listNestedFields(value, keys) {
  const entries = value !== null && typeof value === "object" ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    { keys: [...keys, key], name: [...keys.slice(1), key].join("."), value: child },
    ...listNestedFields(child, [...keys, key]),
  ]);
}

/**
 * Lists the fields of a request's path, query and body at every depth. `keys` locates the field in
 * the request, and `name` is its name in an error, such as "cells.0.rate".
 */
export function listFields({ id, query, body }) {
  return [
    ...(id ? [{ keys: ["id"], name: "id", value: id }] : []),
    ...listNestedFields(query, ["query"]),
    ...listNestedFields(body, ["body"]),
  ];
}

/** Returns a copy of `parent` with `value` at `keys`. */
export function replaceField(parent, [key, ...otherKeys], value) {
  const child = otherKeys.length > 0 ? replaceField(parent[key], otherKeys, value) : value;
  return Array.isArray(parent) ? parent.with(key, child) : { ...parent, [key]: child };
}

/** Returns the response's error or, from a route that reports per item, that of its first item. */
export function getError({ body }) {
  return body.error ?? body.items?.[0]?.error;
}
