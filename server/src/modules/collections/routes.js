import { MAX_BATCH_SIZE } from "@doodhbahi/domain/constants";
import {
  collectionSchema,
  collectionUpdateSchema,
  collectionVoidSchema,
} from "@doodhbahi/domain/schemas/collections";
import { z } from "zod";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { applyBatch, applySingleOperation } from "./service.js";

const compiledCollectionSchema = z.compile(collectionSchema, { strict: true });
const batchSchema = z.object({ items: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

export function addCollectionRoutes(router, context) {
  const requireWriter = requireRole("admin", "operator");

  router.post("/collections", requireWriter, async (request, response) => {
    const operation = parseInput(compiledCollectionSchema, request.body);
    const { collection, isReplay } = await applySingleOperation(context, request.scope, operation);
    response.status(isReplay ? 200 : 201).json(collection);
  });

  router.post("/collections/batch", requireWriter, async (request, response) => {
    const { items } = parseInput(batchSchema, request.body);
    response.json({ items: await applyBatch(context, request.scope, items) });
  });

  router.patch("/collections/:id", requireWriter, async (request, response) => {
    const changes = parseInput(collectionUpdateSchema, request.body);
    const operation = { ...changes, operation: "update", id: parseIdParam(request) };
    const { collection } = await applySingleOperation(context, request.scope, operation);
    response.json(collection);
  });

  router.post("/collections/:id/void", requireWriter, async (request, response) => {
    const { reason } = parseInput(collectionVoidSchema, request.body);
    const operation = { reason, operation: "void", id: parseIdParam(request) };
    const { collection } = await applySingleOperation(context, request.scope, operation);
    response.json(collection);
  });
}
