import { z } from "zod";
import { LANGUAGES } from "../constants.js";
import { createTextSchema, nameSchema } from "./fields.js";

export const trainingArticleSchema = z.object({
  title: nameSchema,
  body_markdown: createTextSchema(20_000),
  language: z.enum(LANGUAGES),
});
