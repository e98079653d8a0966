import { dateSchema, idSchema } from "@doodhbahi/domain/schemas/fields";
import { assertFiltersInScope } from "../../http/filters.js";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRecordInScope } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { selectReceipt, selectReceiptCollections, selectReceipts } from "./queries.js";

const listQuerySchema = createPageSchema([dateSchema, idSchema]).extend({
  cycle_id: idSchema.optional(),
  farmer_id: idSchema.optional(),
});

export function addReceiptRoutes(router, { pool }) {
  router.get("/receipts", async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    await assertFiltersInScope(pool, request.scope, query);
    const receipts = await selectReceipts(pool, request.scope, query);
    response.json(buildPage(receipts, query.limit, (receipt) => [receipt.start, receipt.id]));
  });

  router.get("/receipts/:id", async (request, response) => {
    const { scope } = request;
    const id = parseIdParam(request);
    const receipt = requireRecordInScope(
      scope,
      await selectReceipt(pool, scope, id),
      "receipt",
      id,
    );
    response.json({
      ...receipt,
      collections: await selectReceiptCollections(pool, scope, receipt),
    });
  });
}
