import { dateSchema, idSchema } from "@doodhbahi/domain/schemas/fields";
import { ledgerEntrySchema, ledgerEntryUpdateSchema } from "@doodhbahi/domain/schemas/ledger";
import { z } from "zod";
import { assertFiltersInScope } from "../../http/filters.js";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { getFarmerInScope } from "../farmers/access.js";
import { selectLedgerEntries, selectPassbookLines } from "./queries.js";
import {
  changeLedgerEntry,
  createLedgerEntry,
  getLedgerEntry,
  removeLedgerEntry,
} from "./service.js";

const listQuerySchema = createPageSchema([dateSchema, idSchema]).extend({
  farmer_id: idSchema.optional(),
});
const passbookQuerySchema = createPageSchema([z.int32()]);

export function addLedgerRoutes(router, context) {
  const requireReader = requireRole("admin", "operator", "farmer");
  const requireWriter = requireRole("admin", "operator");

  router.get("/ledger-entries", requireReader, async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    await assertFiltersInScope(context.pool, request.scope, query);
    const entries = await selectLedgerEntries(context.pool, request.scope, query);
    response.json(buildPage(entries, query.limit, (entry) => [entry.date, entry.id]));
  });

  router.get("/ledger-entries/:id", requireReader, async (request, response) => {
    response.json(await getLedgerEntry(context.pool, request.scope, parseIdParam(request)));
  });

  router.post("/ledger-entries", requireWriter, async (request, response) => {
    const values = parseInput(ledgerEntrySchema, request.body);
    const { entry, isReplay } = await createLedgerEntry(context, request.scope, values);
    response.status(isReplay ? 200 : 201).json(entry);
  });

  router.patch("/ledger-entries/:id", requireWriter, async (request, response) => {
    const changes = parseInput(ledgerEntryUpdateSchema, request.body);
    response.json(await changeLedgerEntry(context, request.scope, parseIdParam(request), changes));
  });

  router.delete("/ledger-entries/:id", requireWriter, async (request, response) => {
    await removeLedgerEntry(context, request.scope, parseIdParam(request));
    response.status(204).end();
  });

  router.get("/farmers/:id/passbook", requireReader, async (request, response) => {
    const query = parseInput(passbookQuerySchema, request.query);
    const farmer = await getFarmerInScope(context.pool, request.scope, parseIdParam(request));
    const lines = await selectPassbookLines(context.pool, request.scope, farmer.id, query);
    response.json(buildPage(lines, query.limit, (line) => [line.line_number]));
  });
}
