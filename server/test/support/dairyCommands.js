// fast-check commands that change a network's collections over HTTP.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { SHIFTS } from "@doodhbahi/domain/constants";
import fc from "fast-check";
import { buildCollection, createRateChart, readBody } from "./fixtures.js";

/** These span the end of a 10-day window. */
export const COMMAND_DATES = ["2026-06-09", "2026-06-10", "2026-06-11"];

const REASON = "Typing error";

function createDecimalArbitrary(min, max, scale) {
  const factor = 10 ** scale;
  return fc
    .integer({ min: min * factor, max: max * factor })
    .map((units) => (units / factor).toFixed(scale));
}

/** Returns the response body, or null for a conflict, which is a valid outcome of any command. */
async function readUnlessConflict(request) {
  const { ok, status, body, text } = await request;
  assert.ok(ok || status === 409, `${request.method} ${request.url} returned ${status}: ${text}`);
  return ok ? body : null;
}

function pickItem(items, index) {
  return items[index % items.length];
}

async function approveOverride({ admin }, operation, resolution) {
  const request = { id: randomUUID(), error_code: "duplicate_collection", operations: [operation] };
  await readBody(admin.post("/override-requests", request));
  return readUnlessConflict(admin.post(`/override-requests/${request.id}/approve`, { resolution }));
}

/** Adds a chart that pays `rate` for any milk that it does not reject. */
export function createFlatRateChart(admin, { rate, ...values }) {
  const cell = { fat_from: "3.0", fat_to: "15.1", snf_from: "7.5", snf_to: "12.1", rate };
  return createRateChart(admin, { ...values, cells: [cell] });
}

const MEASUREMENTS = {
  litres: createDecimalArbitrary(0.1, 200, 3),
  fat: fc.noBias(createDecimalArbitrary(2.5, 8, 1)),
  snf: fc.noBias(createDecimalArbitrary(7.5, 9.5, 1)),
  reject_reason: fc.constantFrom(null, null, null, null, null, "sour"),
};
const NEW_COLLECTION = fc.record({
  ...MEASUREMENTS,
  date: fc.constantFrom(...COMMAND_DATES),
  shift: fc.constantFrom(...SHIFTS),
  source: fc.constantFrom("device", "manual"),
});
const CHANGES = fc.record(MEASUREMENTS, { requiredKeys: [] });

/** `run(state, values, index)` uses `index` to pick its farmer, site or collection. */
const COMMANDS = {
  save: {
    weight: 10,
    values: NEW_COLLECTION,
    async run({ admin, farmers, collectionIds }, values, index) {
      const collection = buildCollection(pickItem(farmers, index), values);
      if (await readUnlessConflict(admin.post("/collections", collection)))
        collectionIds.push(collection.id);
    },
  },
  edit: {
    weight: 3,
    values: CHANGES,
    run: ({ admin, collectionIds }, values, index) =>
      readUnlessConflict(
        admin.patch(`/collections/${pickItem(collectionIds, index)}`, {
          ...values,
          reason: REASON,
        }),
      ),
  },
  void: {
    weight: 2,
    values: fc.constant({ reason: REASON }),
    run: ({ admin, collectionIds }, values, index) =>
      readUnlessConflict(admin.post(`/collections/${pickItem(collectionIds, index)}/void`, values)),
  },
  overrideEntry: {
    weight: 3,
    values: fc.tuple(NEW_COLLECTION, fc.constantFrom("keep_both", "replace")),
    async run(state, [values, resolution], index) {
      const collection = buildCollection(pickItem(state.farmers, index), values);
      if (await approveOverride(state, collection, resolution))
        state.collectionIds.push(collection.id);
    },
  },
  overrideCorrection: {
    weight: 1,
    values: CHANGES,
    run(state, values, index) {
      const operation = {
        ...values,
        id: pickItem(state.collectionIds, index),
        operation: "update",
        operation_id: randomUUID(),
        performed_at: new Date(),
        reason: REASON,
      };
      return approveOverride(state, operation, "keep_both");
    },
  },
  reprice: {
    weight: 2,
    values: fc.record({
      rate: createDecimalArbitrary(20, 90, 2),
      milk_type: fc.constantFrom("cow", "buffalo"),
      effective_from: fc.constantFrom(...COMMAND_DATES),
      min_fat: fc.constantFrom("3.0", "4.0"),
    }),
    run: ({ admin }, values) => createFlatRateChart(admin, values),
  },
  moveFarmer: {
    weight: 1,
    values: fc.nat(),
    async run({ admin, farmers, sites }, siteIndex, index) {
      const farmer = pickItem(farmers, index);
      farmer.site_id = pickItem(sites, siteIndex).id;
      await readBody(admin.patch(`/farmers/${farmer.id}`, { site_id: farmer.site_id }));
    },
  },
  finalise: {
    weight: 3,
    values: fc.record({
      start: fc.constantFrom("2026-06-01", "2026-06-11"),
      isPaidOut: fc.boolean(),
    }),
    async run({ admin, farmers }, { start, isPaidOut }, index) {
      const { site_id } = pickItem(farmers, index);
      const cycle = await readUnlessConflict(
        admin.post("/cycles", { site_id, type: "d10", start }),
      );
      if (!cycle) return;
      const { items } = await readBody(admin.post(`/cycles/${cycle.id}/finalise`));
      const receipt = isPaidOut && items.find(({ net }) => net !== "0.00");
      if (receipt)
        await readBody(
          admin.post("/payouts", { receipt_ids: [receipt.id], method: "cash", date: "2026-06-21" }),
        );
    },
  },
};

export const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, values }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), values, index: fc.nat() }),
  })),
);

/** @param state `{ admin, sites, farmers, collectionIds }`, with at least one item in each array */
export function runCommand(state, { name, values, index }) {
  return COMMANDS[name].run(state, values, index);
}
