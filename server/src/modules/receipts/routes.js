import { dateSchema, idSchema, searchSchema } from "@doodhbahi/domain/schemas/fields";
import { z } from "zod";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { selectReceipts, selectReceiptTotals } from "./queries.js";
import { attachCollections, getReceipt, resolveReceiptFilters } from "./service.js";

const filtersSchema = z.object({
  cycle_id: idSchema.optional(),
  farmer_id: idSchema.optional(),
  site_id: idSchema.optional(),
  payout_batch_id: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  search: searchSchema,
});
const listQuerySchema = createPageSchema([dateSchema, idSchema, z.int32()]).extend({
  ...filtersSchema.shape,
  include: z.literal("collections").optional(),
});

export function addReceiptRoutes(router, { pool }) {
  router.get("/receipts", async (request, response) => {
    const { scope } = request;
    const query = await resolveReceiptFilters(
      pool,
      scope,
      parseInput(listQuerySchema, request.query),
    );
    const page = buildPage(await selectReceipts(pool, scope, query), query.limit, (receipt) => [
      receipt.start,
      receipt.cycle_id,
      receipt.sequence_number,
    ]);
    response.json(
      query.include ? { ...page, items: await attachCollections(pool, scope, page.items) } : page,
    );
  });

  router.get("/receipts/totals", async (request, response) => {
    const filters = await resolveReceiptFilters(
      pool,
      request.scope,
      parseInput(filtersSchema, request.query),
    );
    response.json(await selectReceiptTotals(pool, request.scope, filters));
  });

  router.get("/receipts/:id", async (request, response) => {
    response.json(await getReceipt(pool, request.scope, parseIdParam(request)));
  });
}
