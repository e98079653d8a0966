import { z } from "zod";
import { LEDGER_KINDS } from "../ledger.js";
import { createMoneySchema, dateSchema, idSchema, makeOptional, reasonSchema } from "./fields.js";

export const ledgerAmountSchema = createMoneySchema({ min: "0.01", max: "9999999.99" });

export const ledgerEntrySchema = z.object({
  id: idSchema.optional(),
  farmer_id: idSchema,
  kind: z.enum(LEDGER_KINDS),
  amount: ledgerAmountSchema,
  date: dateSchema,
  instalment_amount: makeOptional(ledgerAmountSchema),
  note: makeOptional(reasonSchema),
});

export const ledgerEntryUpdateSchema = ledgerEntrySchema
  .omit({ id: true, farmer_id: true })
  .partial();
