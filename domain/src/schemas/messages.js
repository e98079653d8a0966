import { z } from "zod";
import { createTextSchema, describeCheck, idSchema } from "./fields.js";

export const MAX_MESSAGE_LENGTH = 2000;

export const threadSchema = z
  .object({ site_id: idSchema.optional(), user_id: idSchema.optional() })
  .refine(
    ({ site_id, user_id }) => Boolean(site_id) !== Boolean(user_id),
    describeCheck("required", "exactly one of site_id and user_id is required", ["site_id"]),
  );

export const messageSchema = z.object({
  id: idSchema,
  thread_id: idSchema,
  body: createTextSchema(MAX_MESSAGE_LENGTH),
});
