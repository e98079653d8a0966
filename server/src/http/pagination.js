import { MAX_PAGE_SIZE } from "@doodhbahi/domain/constants";
import { z } from "zod";

const DEFAULT_PAGE_SIZE = 50;

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, "base64url").toString());
  } catch {
    return null;
  }
}

/** A cursor is opaque to clients, so its error does not name the values inside it. */
function createCursorSchema(sortKeySchemas) {
  const sortKeySchema = z.tuple(sortKeySchemas);
  return z.string().transform((cursor, context) => {
    const { data, success } = sortKeySchema.safeParse(decodeCursor(cursor));
    if (success) return data;
    context.issues.push({ code: "custom", input: cursor, message: "must be a next_cursor value" });
    return z.NEVER;
  });
}

/** Returns the schema of `limit` and `cursor`. A cursor decodes to the values of a sort key. */
export function createPageSchema(sortKeySchemas) {
  return z.object({
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: createCursorSchema(sortKeySchemas).optional(),
  });
}

/** Builds `{ items, next_cursor }` from `rows`, which were selected with LIMIT `limit` + 1. */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, next_cursor: null };
  return {
    items,
    next_cursor: Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString("base64url"),
  };
}
