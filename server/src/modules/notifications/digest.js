import { TZDate } from "@date-fns/tz";
import { groupRecords } from "@doodhbahi/domain/records";
import { getSitePath } from "@doodhbahi/domain/siteTree";
import { getDateInZone } from "../../clock.js";
import { runOnce } from "../../db/jobRuns.js";
import { selectOrganisationZones } from "../organisations/queries.js";
import { selectDaySummaries, selectUnreportedShifts } from "../planning/queries.js";
import { selectSiteTree } from "../sites/queries.js";
import { insertNotifications } from "./queries.js";
import { selectDigestRecipients } from "./recipients.js";

/** The hour, in the organisation's zone, from which a shift counts as over. */
const DIGEST_HOURS = { morning: 11, evening: 21 };
/** A site is regular in a shift if it reported it on this many of the previous 7 days. */
const MIN_REGULAR_DAY_COUNT = 4;
const MIN_UNUSUAL_REJECTION_COUNT = 3;
const MIN_UNUSUAL_REJECTION_SHARE = 0.1;
const MAX_NAMED_SITES = 5;

function hasUnusualRejections(siteSummaries) {
  const sumCounts = (field) => siteSummaries.reduce((total, summary) => total + summary[field], 0);
  const rejectedCount = sumCounts("rejected_count");
  const rejectedShare = rejectedCount / (rejectedCount + sumCounts("accepted_count"));
  return (
    rejectedCount >= MIN_UNUSUAL_REJECTION_COUNT && rejectedShare >= MIN_UNUSUAL_REJECTION_SHARE
  );
}

async function findDigestSiteIds(db, scope, date, shift) {
  const isInShift = (row) => row.shift === shift;
  const unreportedShifts = (await selectUnreportedShifts(db, scope, null, date)).filter(isInShift);
  const summaries = (await selectDaySummaries(db, scope, null, date)).filter(isInShift);
  return {
    unreported: unreportedShifts
      .filter((row) => row.day_count >= MIN_REGULAR_DAY_COUNT)
      .map((row) => row.site_id),
    rejecting: [...groupRecords(summaries, (row) => row.site_id)]
      .filter(([, rows]) => hasUnusualRejections(rows))
      .map(([siteId]) => siteId),
  };
}

function describeVisibleSites(siteIds, user, sitesById) {
  const seesAllSites = user.role === "admin" || user.site_ids.length === 0;
  const visibleIds = siteIds.filter(
    (siteId) =>
      seesAllSites || getSitePath(sitesById, siteId).some((id) => user.site_ids.includes(id)),
  );
  return {
    count: visibleIds.length,
    names: visibleIds.slice(0, MAX_NAMED_SITES).map((id) => sitesById.get(id).name),
  };
}

async function insertDigests(client, scope, date, shift) {
  const siteIds = await findDigestSiteIds(client, scope, date, shift);
  const sitesById = await selectSiteTree(client, scope);
  const notifications = (await selectDigestRecipients(client, scope)).map((user) => ({
    user_id: user.id,
    event: "shift_digest",
    params: {
      date,
      shift,
      unreported: describeVisibleSites(siteIds.unreported, user, sitesById),
      rejecting: describeVisibleSites(siteIds.rejecting, user, sitesById),
    },
  }));
  await insertNotifications(
    client,
    scope,
    notifications.filter(({ params }) => params.unreported.count + params.rejecting.count > 0),
  );
}

async function sendDueDigest({ pool, clock }, { id, time_zone }) {
  const now = clock.now();
  const hour = new TZDate(now, time_zone).getHours();
  const shift = Object.keys(DIGEST_HOURS).findLast((candidate) => hour >= DIGEST_HOURS[candidate]);
  if (!shift) return;
  const date = getDateInZone(now, time_zone);
  await runOnce(pool, `digest/${id}/${date}/${shift}`, (client) =>
    insertDigests(client, { orgId: id }, date, shift),
  );
}

/** A failure in one organisation does not withhold the digests of the others. */
export async function sendDueDigests(context) {
  for (const organisation of await selectOrganisationZones(context.pool)) {
    try {
      await sendDueDigest(context, organisation);
    } catch (error) {
      context.logger.error({ err: error, org_id: organisation.id }, "Digest failed");
    }
  }
}
