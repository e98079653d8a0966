// A batch reads what its operations need under the site lock, applies them in memory and in order,
// and then writes all changes with a fixed number of statements.
import {
  getFarmerShiftKey,
  isAcceptedOrPaid,
  isCorrection,
  mergeCorrectedValues,
} from "@doodhbahi/domain/collectionRules";
import { indexById, listDistinct } from "@doodhbahi/domain/records";
import { getLatestDate } from "../../clock.js";
import { lockSites } from "../../db/locks.js";
import { insertAuditEvents } from "../audit/queries.js";
import { createPricingData } from "../rateCharts/pricingData.js";
import { buildAuditEvent, buildNotification, isAudited } from "./events.js";
import { loadChartsById } from "./pricing.js";
import * as queries from "./queries.js";

function storeCollection(state, collection) {
  state.collectionsById.set(collection.id, collection);
  const key = getFarmerShiftKey(collection);
  const acceptedIds = state.acceptedIdsByFarmerShift.get(key) ?? new Set();
  const isAccepted = [collection, mergeCorrectedValues(collection)].some(isAcceptedOrPaid);
  if (isAccepted) acceptedIds.add(collection.id);
  else acceptedIds.delete(collection.id);
  state.acceptedIdsByFarmerShift.set(key, acceptedIds);
}

export async function loadBatchState(client, scope, clock, operations) {
  // A collection's site, farmer, date and shift never change, so they can be read before the lock.
  const corrections = operations.filter(isCorrection);
  const correctedKeys = await queries.selectCollectionsById(
    client,
    scope,
    listDistinct(corrections, "id"),
  );
  const keys = [...operations.filter((operation) => !isCorrection(operation)), ...correctedKeys];

  const lockedSiteIds = await lockSites(client, scope, listDistinct(keys, "site_id"));
  const inputs = await queries.selectBatchInputs(client, scope, lockedSiteIds, keys);
  const collections = await queries.selectCollectionsById(client, scope, inputs.related_ids);
  const pricingData = createPricingData(client, scope, inputs);
  const earlierChartIds = listDistinct([...operations, ...collections], "chart_id");
  const state = {
    client,
    scope,
    now: clock.now().toISOString(),
    latestDate: getLatestDate(clock, scope.timeZone),
    farmersById: indexById(inputs.farmers),
    pricingData,
    chartsById: await loadChartsById(pricingData, keys, earlierChartIds),
    appliedOperationIds: new Set(
      await queries.selectAppliedOperationIds(
        client,
        scope,
        listDistinct(operations, "operation_id"),
      ),
    ),
    collectionsById: new Map(),
    acceptedIdsByFarmerShift: new Map(),
    changes: [],
  };
  for (const collection of collections) storeCollection(state, collection);
  return state;
}

/** Records that `operation` produced `collection`, for later operations and for saveBatchState. */
export function recordChange(state, operation, collection) {
  const previous = state.collectionsById.get(collection.id);
  state.changes.push({
    operation,
    previous: previous && mergeCorrectedValues(previous),
    collection: mergeCorrectedValues(collection),
    farmer: state.farmersById.get(collection.farmer_id),
  });
  if (operation.operation_id) state.appliedOperationIds.add(operation.operation_id);
  storeCollection(state, collection);
}

function isInOneEntryIndex(collection) {
  return isAcceptedOrPaid(collection) && !collection.is_second_entry;
}

export async function saveBatchState({ client, scope, changes, collectionsById }) {
  const createdIds = new Set(
    changes.filter(({ previous }) => !previous).map(({ collection }) => collection.id),
  );
  const operations = changes.map(({ operation }) => operation);
  const collections = listDistinct(operations, "id").map((id) => collectionsById.get(id));
  const updated = collections.filter(({ id }) => !createdIds.has(id));

  // collections_one_entry_key is checked row by row, so rows leave that index before others enter.
  await queries.updateCollections(
    client,
    scope,
    updated.filter((row) => !isInOneEntryIndex(row)),
  );
  await queries.updateCollections(client, scope, updated.filter(isInOneEntryIndex));
  await queries.insertCollectionsAndNotifications(
    client,
    scope,
    collections.filter(({ id }) => createdIds.has(id)),
    changes.map(buildNotification),
  );

  await queries.insertAppliedOperationIds(client, scope, listDistinct(operations, "operation_id"));
  await insertAuditEvents(client, scope, changes.filter(isAudited).map(buildAuditEvent));
}
