import {
  batchCompletionSchema,
  cycleSelectionSchema,
  payoutBatchSchema,
  payoutSchema,
} from "@doodhbahi/domain/schemas/payouts";
import { z } from "zod";
import { sendCsv } from "../../http/csv.js";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { selectPayoutBatches } from "./batchQueries.js";
import * as batches from "./batchService.js";
import { completePayouts, getCashSheet, previewPayouts, returnPayout } from "./service.js";

const listQuerySchema = createPageSchema([z.int32()]);

export function addPayoutRoutes(router, context) {
  const requireAdmin = requireRole("admin");

  // These two only read. They use POST because hundreds of cycle ids do not fit in a URL.
  router.post("/payouts/preview", requireAdmin, async (request, response) => {
    const { cycle_ids } = parseInput(cycleSelectionSchema, request.body);
    response.json(await previewPayouts(context, request.scope, cycle_ids));
  });

  router.post("/payouts/cash-sheet", requireAdmin, async (request, response) => {
    const { cycle_ids } = parseInput(cycleSelectionSchema, request.body);
    response.json({ items: await getCashSheet(context, request.scope, cycle_ids) });
  });

  router.post("/payouts", requireAdmin, async (request, response) => {
    await completePayouts(context, request.scope, parseInput(payoutSchema, request.body));
    response.status(204).end();
  });

  router.delete("/receipts/:id/payout", requireAdmin, async (request, response) => {
    await returnPayout(context, request.scope, parseIdParam(request));
    response.status(204).end();
  });

  router.get("/payout-batches", requireAdmin, async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    const rows = await selectPayoutBatches(context.pool, request.scope, query);
    response.json(buildPage(rows, query.limit, (batch) => [batch.number]));
  });

  router.post("/payout-batches", requireAdmin, async (request, response) => {
    const values = parseInput(payoutBatchSchema, request.body);
    response.status(201).json(await batches.createPayoutBatch(context, request.scope, values));
  });

  router.get("/payout-batches/:id", requireAdmin, async (request, response) => {
    response.json(await batches.getPayoutBatch(context.pool, request.scope, parseIdParam(request)));
  });

  router.get("/payout-batches/:id/file", requireAdmin, async (request, response) => {
    const file = await batches.prepareBankFile(context, request.scope, parseIdParam(request));
    await sendCsv(context.pool, response, file);
  });

  router.post("/payout-batches/:id/complete", requireAdmin, async (request, response) => {
    const completion = parseInput(batchCompletionSchema, request.body);
    response.json(
      await batches.completePayoutBatch(context, request.scope, parseIdParam(request), completion),
    );
  });

  router.post("/payout-batches/:id/cancel", requireAdmin, async (request, response) => {
    response.json(await batches.cancelPayoutBatch(context, request.scope, parseIdParam(request)));
  });
}
