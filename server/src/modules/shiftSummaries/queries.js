/**
 * Recounts the summaries of the shifts that `collections` (each with `site_id`, `date` and `shift`)
 * belong to. Call it under the site lock, in the transaction that changed them.
 */
export async function refreshShiftSummaries(client, scope, collections) {
  if (collections.length === 0) return;
  await client.query({
    name: "refreshShiftSummaries",
    text: `INSERT INTO shift_summaries (org_id, site_id, date, shift, milk_type, accepted_count,
             rejected_count, litres, amount, unpaid_count, unpaid_amount)
           SELECT $1, changed.*, totals.*
           FROM (SELECT DISTINCT * FROM unnest($2::uuid[], $3::date[], $4::text[]))
                  AS changed (site_id, date, shift),
           LATERAL (
             SELECT milk_type,
               count(*) FILTER (WHERE status IN ('accepted', 'paid')),
               count(*) FILTER (WHERE status = 'rejected'),
               coalesce(sum(litres) FILTER (WHERE status IN ('accepted', 'paid')), 0),
               coalesce(sum(amount) FILTER (WHERE status IN ('accepted', 'paid')), 0),
               count(*) FILTER (WHERE status = 'accepted'),
               coalesce(sum(amount) FILTER (WHERE status = 'accepted'), 0)
             FROM collections c
             WHERE (c.org_id, c.site_id, c.date, c.shift)
                   = ($1, changed.site_id, changed.date, changed.shift)
             GROUP BY milk_type
           ) totals
           ON CONFLICT (org_id, site_id, date, shift, milk_type) DO UPDATE
           SET accepted_count = excluded.accepted_count, rejected_count = excluded.rejected_count,
               litres = excluded.litres, amount = excluded.amount,
               unpaid_count = excluded.unpaid_count, unpaid_amount = excluded.unpaid_amount`,
    values: [
      scope.orgId,
      collections.map(({ site_id }) => site_id),
      collections.map(({ date }) => date),
      collections.map(({ shift }) => shift),
    ],
  });
}

/** Records that every accepted collection of `siteId` on `dates` is now paid. */
export async function markShiftSummariesPaid(client, scope, siteId, dates) {
  await client.query(
    `UPDATE shift_summaries SET unpaid_count = 0, unpaid_amount = 0
     WHERE org_id = $1 AND site_id = $2 AND date = ANY($3) AND unpaid_count > 0`,
    [scope.orgId, siteId, dates],
  );
}
