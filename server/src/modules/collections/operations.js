import {
  findCorrectionErrorCode,
  getFarmerShiftKey,
  isCorrection,
  mergeUpdate,
} from "@doodhbahi/domain/collectionRules";
import { measurementsSchema } from "@doodhbahi/domain/schemas/collections";
import { ApiError, requireRecord } from "../../http/errors.js";
import { assertRole, assertSiteAccess, requireRecordInScope } from "../../http/scope.js";
import { assertDateNotAfter, parseInput } from "../../http/validation.js";
import { recordChange } from "./batchState.js";
import { calculatePrice } from "./pricing.js";

const CORRECTION_ERRORS = {
  collection_paid: { status: 409, message: "is on a finalised receipt" },
  collection_voided: { status: 409, message: "is voided" },
  not_own_collection: { status: 403, message: "was recorded by another user" },
  correction_expired: {
    status: 403,
    message: "was recorded more than 24 hours before the correction",
  },
};

/** Returns the phone's UTC `timestamp`, capped at `now` in case the phone's clock is ahead. */
function resolveTimestamp(timestamp, now) {
  return timestamp && timestamp < now ? timestamp : now;
}

/** Returns whether `collection` overrides the one-entry rule, or throws 409 if it may not. */
function resolveDuplicate(state, collection, operation) {
  const acceptedIds = state.acceptedIdsByFarmerShift.get(getFarmerShiftKey(collection));
  if (collection.status !== "accepted" || !acceptedIds?.size) return false;
  if (operation.is_override) return true;
  throw new ApiError(
    409,
    "duplicate_collection",
    `The farmer already has an accepted ${collection.shift} collection on ${collection.date}`,
  );
}

/** Returns `farmer` if it is or was registered at `site_id`, or throws 404. */
export function requireFarmerAtSite(farmer, { site_id, farmer_id }) {
  if (farmer?.site_id === site_id || farmer?.former_site_ids.includes(site_id)) return farmer;
  throw new ApiError(404, "not_found", `farmer ${farmer_id} not found at site ${site_id}`);
}

function getDeliveringFarmer(state, operation) {
  const { site_id, farmer_id, is_override } = operation;
  const site = requireRecord(state.pricingData.sitesById.get(site_id), "site", site_id);
  assertSiteAccess(state.scope, site_id);
  const farmer = requireFarmerAtSite(state.farmersById.get(farmer_id), operation);
  if (!site.active && !is_override)
    throw new ApiError(409, "site_inactive", `site ${site_id} is inactive`);
  if (!farmer.active && !is_override)
    throw new ApiError(409, "farmer_inactive", `farmer ${farmer_id} is inactive`);
  return farmer;
}

function buildNewCollection(state, operation) {
  const farmer = getDeliveringFarmer(state, operation);
  assertDateNotAfter(operation.date, state.latestDate);
  const collection = {
    id: operation.id,
    org_id: state.scope.orgId,
    site_id: operation.site_id,
    farmer_id: operation.farmer_id,
    date: operation.date,
    shift: operation.shift,
    milk_type: operation.milk_type ?? farmer.milk_type,
    litres: operation.litres,
    fat: operation.fat ?? null,
    snf: operation.snf ?? null,
    clr: operation.clr ?? null,
    water_pct: operation.water_pct ?? null,
    source: operation.source,
    reject_reason: operation.reject_reason,
    edit_count: 0,
    is_override: operation.is_override ?? false,
    // Only an approved override request sets operation.operator_id; the schemas strip a client's.
    operator_id: operation.operator_id ?? state.scope.userId,
    cycle_id: null,
    corrected_values: null,
    created_at: resolveTimestamp(operation.created_at, state.now),
  };
  Object.assign(
    collection,
    calculatePrice(state, collection, {
      earlierChartId: operation.chart_id,
      isEarlierChartAllowed: operation.is_override,
    }),
  );
  collection.is_second_entry = resolveDuplicate(state, collection, operation);
  return collection;
}

function buildUpdatedCollection(state, stored, operation) {
  const collection = {
    ...mergeUpdate(stored, operation),
    edit_count: stored.edit_count + 1,
    is_override: stored.is_override || Boolean(operation.is_override),
  };
  parseInput(measurementsSchema, collection);
  const isQualityUnchanged = ["fat", "snf", "water_pct"].every(
    (field) => collection[field] === stored[field],
  );
  Object.assign(
    collection,
    calculatePrice(state, collection, {
      earlierChartId: stored.chart_id,
      isEarlierChartAllowed:
        operation.is_override || (stored.status === "accepted" && isQualityUnchanged),
    }),
  );
  if (stored.status === "rejected")
    collection.is_second_entry = resolveDuplicate(state, collection, operation);
  return collection;
}

/** Returns `stored` after the update or void `operation`. */
export function buildCorrectedCollection(state, stored, operation) {
  if (operation.operation === "void") return { ...stored, status: "voided" };
  return buildUpdatedCollection(state, stored, operation);
}

export function createCorrectionError(errorCode, collectionId) {
  const { status, message } = CORRECTION_ERRORS[errorCode];
  return new ApiError(status, errorCode, `collection ${collectionId} ${message}`);
}

function applyCreation(state, operation) {
  const stored = state.collectionsById.get(operation.id);
  if (stored) {
    assertSiteAccess(state.scope, stored.site_id);
    if (getFarmerShiftKey(stored) !== getFarmerShiftKey(operation)) {
      throw new ApiError(
        409,
        "id_conflict",
        `id ${operation.id} belongs to another farmer, date or shift`,
      );
    }
    return { collection: stored, isReplay: true };
  }
  return { collection: buildNewCollection(state, operation), isReplay: false };
}

function applyCorrection(state, operation) {
  const { scope, now } = state;
  const stored = requireRecordInScope(
    scope,
    state.collectionsById.get(operation.id),
    "collection",
    operation.id,
  );
  if (state.appliedOperationIds.has(operation.operation_id))
    return { collection: stored, isReplay: true };

  const errorCode = findCorrectionErrorCode(
    stored,
    { id: scope.userId, role: scope.role },
    resolveTimestamp(operation.performed_at, now),
  );
  if (errorCode) throw createCorrectionError(errorCode, stored.id);
  return { collection: buildCorrectedCollection(state, stored, operation), isReplay: false };
}

/** Applies `operation` to the batch `state`. A refusal throws and leaves `state` unchanged. */
export function applyOperation(state, operation) {
  if (operation.is_override) assertRole(state.scope, "admin");
  const result = isCorrection(operation)
    ? applyCorrection(state, operation)
    : applyCreation(state, operation);
  if (!result.isReplay) recordChange(state, operation, result.collection);
  return result;
}
