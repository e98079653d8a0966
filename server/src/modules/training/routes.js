import { LANGUAGES } from "@doodhbahi/domain/constants";
import { idSchema, nameSchema } from "@doodhbahi/domain/schemas/fields";
import { trainingArticleSchema } from "@doodhbahi/domain/schemas/training";
import { z } from "zod";
import { requireRecord } from "../../http/errors.js";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { BUILT_IN_ARTICLES } from "./builtInArticles.js";
import * as queries from "./queries.js";

const listQuerySchema = createPageSchema([nameSchema, idSchema]).extend({
  language: z.enum(LANGUAGES).optional(),
});

export function addTrainingRoutes(router, { pool }) {
  router.get("/training-articles", async (request, response) => {
    const { language = request.scope.language, ...page } = parseInput(
      listQuerySchema,
      request.query,
    );
    const builtInArticles = BUILT_IN_ARTICLES.filter((article) => article.language === language);
    const articles = await queries.selectArticleTitles(pool, request.scope, builtInArticles, page);
    response.json(buildPage(articles, page.limit, ({ title, id }) => [title, id]));
  });

  router.get("/training-articles/:id", async (request, response) => {
    const id = parseIdParam(request);
    const article =
      BUILT_IN_ARTICLES.find((candidate) => candidate.id === id) ??
      (await queries.selectArticle(pool, request.scope, id));
    response.json(requireRecord(article, "training article", id));
  });

  router.post("/training-articles", requireRole("admin"), async (request, response) => {
    const values = parseInput(trainingArticleSchema, request.body);
    response.status(201).json(await queries.insertArticle(pool, request.scope, values));
  });

  router.patch("/training-articles/:id", requireRole("admin"), async (request, response) => {
    const id = parseIdParam(request);
    const changes = parseInput(trainingArticleSchema.partial(), request.body);
    const article = await queries.updateArticle(pool, request.scope, id, changes);
    response.json(requireRecord(article, "training article", id));
  });

  router.delete("/training-articles/:id", requireRole("admin"), async (request, response) => {
    const id = parseIdParam(request);
    requireRecord(await queries.deleteArticle(pool, request.scope, id), "training article", id);
    response.status(204).end();
  });
}
