import { isCorrection } from "@doodhbahi/domain/collectionRules";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError, requireRecord } from "../../http/errors.js";
import { requireRecordInScope } from "../../http/scope.js";
import { insertAuditEvents } from "../audit/queries.js";
import { requireFarmerAtSite } from "../collections/operations.js";
import { selectCollectionsById, selectDeliveringFarmer } from "../collections/queries.js";
import { runWithLockedFarmer } from "../farmers/access.js";
import { insertNotifications } from "../notifications/queries.js";
import { selectAdminIds } from "../notifications/recipients.js";
import { selectRateChart } from "../rateCharts/queries.js";
import { getSiteInScope } from "../sites/access.js";
import { applyApprovedRequest } from "./approval.js";
import * as queries from "./queries.js";

export async function getOverrideRequestDetail(db, scope, requestId) {
  const request = requireRecordInScope(
    scope,
    await queries.selectOverrideRequest(db, scope, requestId),
    "override request",
    requestId,
  );
  return { ...request, collections: await queries.selectShiftCollections(db, scope, request) };
}

/** Returns the site, farmer, date and shift that `operation` concerns, checked against `scope`. */
async function resolveSubject(db, scope, operation) {
  const [stored] = await selectCollectionsById(db, scope, [operation.id]);
  if (stored || isCorrection(operation))
    return requireRecordInScope(scope, stored, "collection", operation.id);

  await getSiteInScope(db, scope, operation.site_id);
  const farmer = await selectDeliveringFarmer(db, scope, operation.farmer_id);
  requireFarmerAtSite(farmer, operation);
  const { chart_id } = operation;
  if (chart_id) requireRecord(await selectRateChart(db, scope, chart_id), "rate chart", chart_id);
  return operation;
}

function notifyOthers(client, scope, userIds, event, { id, farmer_name, date, shift }) {
  return insertNotifications(
    client,
    scope,
    userIds
      .filter((userId) => userId !== scope.userId)
      .map((user_id) => ({ user_id, event, record_id: id, params: { farmer_name, date, shift } })),
  );
}

/** `values.id` is an idempotency key. */
export async function createOverrideRequest({ pool }, scope, values) {
  const { site_id, farmer_id, date, shift } = await resolveSubject(
    pool,
    scope,
    values.operations[0],
  );
  return runInTransaction(pool, async (client) => {
    const isNew = await queries.insertOverrideRequest(client, scope, {
      ...values,
      site_id,
      farmer_id,
      date,
      shift,
    });
    const request = await getOverrideRequestDetail(client, scope, values.id);
    if (isNew)
      await notifyOthers(
        client,
        scope,
        await selectAdminIds(client, scope),
        "override_requested",
        request,
      );
    return request;
  });
}

/** Repeating a decision changes nothing; reversing one is refused. */
export async function decideOverrideRequest({ pool, clock }, scope, requestId, decision) {
  const { farmer_id } = await getOverrideRequestDetail(pool, scope, requestId);
  const farmer = await selectDeliveringFarmer(pool, scope, farmer_id);
  const lockTarget = { farmerId: farmer_id, otherSiteIds: farmer.former_site_ids };
  return runWithLockedFarmer(pool, scope, lockTarget, async (client) => {
    const request = await getOverrideRequestDetail(client, scope, requestId);
    if (request.status === decision.status) return request;
    if (request.status !== "open") {
      throw new ApiError(
        409,
        "request_decided",
        `override request ${requestId} is already ${request.status}`,
      );
    }

    if (decision.status === "approved")
      await applyApprovedRequest(client, scope, clock, request, decision);
    await queries.updateOverrideDecision(client, scope, requestId, decision);
    const event = `override_${decision.status}`;
    await insertAuditEvents(client, scope, [
      {
        record_type: "collection",
        record_id: request.operations[0].id,
        record_name: request.farmer_name,
        action: event,
        reason: decision.note,
      },
    ]);
    await notifyOthers(client, scope, [request.requested_by], event, request);
    return getOverrideRequestDetail(client, scope, requestId);
  });
}
