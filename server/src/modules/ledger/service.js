import { randomUUID } from "node:crypto";
import { listLedgerKinds } from "@doodhbahi/domain/ledger";
import { indexById } from "@doodhbahi/domain/records";
import { getLatestDate } from "../../clock.js";
import { ApiError } from "../../http/errors.js";
import { requireRecordInScope } from "../../http/scope.js";
import { assertDateNotAfter } from "../../http/validation.js";
import { diffFields } from "../audit/diff.js";
import { insertAuditEvents } from "../audit/queries.js";
import { runWithLockedFarmer } from "../farmers/access.js";
import { insertNotifications } from "../notifications/queries.js";
import * as queries from "./queries.js";

const AUDITED_FIELDS = ["kind", "amount", "date", "instalment_amount", "note"];

export async function getLedgerEntry(db, scope, entryId) {
  return requireRecordInScope(
    scope,
    await queries.selectLedgerEntry(db, scope, entryId),
    "ledger entry",
    entryId,
  );
}

function assertEntryAllowed(clock, scope, { kind, date }) {
  if (!listLedgerKinds(scope.role).includes(kind)) {
    throw new ApiError(403, "forbidden", `Role ${scope.role} may not record kind ${kind}`);
  }
  assertDateNotAfter(date, getLatestDate(clock, scope.timeZone));
}

/** Audits `changes` (`{ oldEntry?, newEntry? }` each) and notifies their farmers. */
async function reportChanges(client, scope, action, changes, farmersById) {
  const auditEvents = [];
  const notifications = [];
  for (const { oldEntry, newEntry } of changes) {
    const { id, farmer_id, kind, amount, date } = newEntry ?? oldEntry;
    const farmer = farmersById.get(farmer_id);
    auditEvents.push({
      record_type: "ledger_entry",
      record_id: id,
      record_name: farmer.name,
      action,
      ...diffFields(oldEntry ?? {}, newEntry ?? {}, AUDITED_FIELDS),
    });
    notifications.push({
      user_id: farmer.user_id,
      event: `ledger_${action}`,
      record_id: farmer_id,
      params: { kind, amount, date },
    });
  }
  await insertAuditEvents(client, scope, auditEvents);
  await insertNotifications(client, scope, notifications);
}

/** Stores, audits and announces new entries. Call it under the lock of the farmers' site. */
export async function recordLedgerEntries(client, scope, values, farmersById) {
  const entries = values.map((entry) => ({ ...entry, id: entry.id ?? randomUUID() }));
  await queries.insertLedgerEntries(client, scope, entries);
  await reportChanges(
    client,
    scope,
    "created",
    entries.map((newEntry) => ({ newEntry })),
    farmersById,
  );
  return entries;
}

export function createLedgerEntry({ pool, clock }, scope, values) {
  return runWithLockedFarmer(
    pool,
    scope,
    { farmerId: values.farmer_id },
    async (client, farmer) => {
      const stored = values.id && (await queries.selectLedgerEntry(client, scope, values.id));
      if (stored && diffFields(stored, values, ["farmer_id", ...AUDITED_FIELDS])) {
        throw new ApiError(409, "id_conflict", `id ${values.id} is stored with other values`);
      }
      if (stored) return { entry: stored, isReplay: true };

      assertEntryAllowed(clock, scope, values);
      const [{ id }] = await recordLedgerEntries(client, scope, [values], indexById([farmer]));
      return { entry: await getLedgerEntry(client, scope, id), isReplay: false };
    },
  );
}

/** Runs `callback(client, entry, farmersById)` under the site lock if the caller may change it. */
async function runWithMutableEntry(pool, scope, entryId, callback) {
  const { farmer_id } = await getLedgerEntry(pool, scope, entryId);
  return runWithLockedFarmer(pool, scope, { farmerId: farmer_id }, async (client, farmer) => {
    const entry = await getLedgerEntry(client, scope, entryId);
    if (scope.role !== "admin" && entry.created_by !== scope.userId) {
      throw new ApiError(403, "forbidden", `ledger entry ${entryId} was recorded by another user`);
    }
    if (entry.applied_amount !== "0.00") {
      throw new ApiError(
        409,
        "ledger_entry_applied",
        `ledger entry ${entryId} is applied to a receipt`,
      );
    }
    return callback(client, entry, indexById([farmer]));
  });
}

export function changeLedgerEntry({ pool, clock }, scope, entryId, changes) {
  return runWithMutableEntry(pool, scope, entryId, async (client, oldEntry, farmersById) => {
    const newEntry = { ...oldEntry, ...changes };
    assertEntryAllowed(clock, scope, newEntry);
    if (!diffFields(oldEntry, newEntry, AUDITED_FIELDS)) return oldEntry;
    await queries.updateLedgerEntry(client, scope, newEntry);
    await reportChanges(client, scope, "updated", [{ oldEntry, newEntry }], farmersById);
    return newEntry;
  });
}

export function removeLedgerEntry({ pool }, scope, entryId) {
  return runWithMutableEntry(pool, scope, entryId, async (client, oldEntry, farmersById) => {
    await queries.deleteLedgerEntry(client, scope, entryId);
    await reportChanges(client, scope, "deleted", [{ oldEntry }], farmersById);
  });
}
