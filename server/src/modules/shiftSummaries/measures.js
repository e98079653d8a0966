import { QUALITY_BAND_STARTS } from "@doodhbahi/domain/qualityBands";

const ACCEPTED = "status IN ('accepted', 'paid')";
const UNPAID = "status = 'accepted'";
const REJECTED = "status = 'rejected'";
const NOT_VOIDED = "status <> 'voided'";

function buildCount(condition) {
  return `(count(*) FILTER (WHERE ${condition}))::int`;
}

function buildScaledSum(expression, multiplier, condition) {
  return `(coalesce(sum(${expression}) FILTER (WHERE ${condition}), 0) * ${multiplier})::bigint`;
}

function buildBandCounts(column) {
  const counts = QUALITY_BAND_STARTS[column].map((start, index, starts) => {
    const upperCondition = index + 1 < starts.length ? `AND ${column} < ${starts[index + 1]}` : "";
    return buildCount(`${column} >= ${start} ${upperCondition} AND ${ACCEPTED}`);
  });
  return `ARRAY[${counts.join(", ")}]`;
}

const MEASURES = {
  millilitres: buildScaledSum("litres", 1000, ACCEPTED),
  // Millilitres times tenths of a percent: the numerators of the litre-weighted averages.
  fat_weight: buildScaledSum("litres * fat", 10_000, ACCEPTED),
  snf_weight: buildScaledSum("litres * snf", 10_000, ACCEPTED),
  paise: buildScaledSum("amount", 100, ACCEPTED),
  unpaid_paise: buildScaledSum("amount", 100, UNPAID),
  unpaid_millilitres: buildScaledSum("litres", 1000, UNPAID),
  rejected_millilitres: buildScaledSum("litres", 1000, REJECTED),
  accepted_count: buildCount(ACCEPTED),
  rejected_count: buildCount(REJECTED),
  unpaid_count: buildCount(UNPAID),
  manual_count: buildCount(`source = 'manual' AND ${NOT_VOIDED}`),
  edit_count: buildScaledSum("edit_count", 1, NOT_VOIDED),
  override_count: buildCount(`is_override AND ${NOT_VOIDED}`),
  fat_band_counts: buildBandCounts("fat"),
  snf_band_counts: buildBandCounts("snf"),
};

export const MEASURE_COLUMNS = Object.keys(MEASURES);

/** The select list that computes every figure of shift_summaries from a group of collections. */
export const MEASURE_AGGREGATES = Object.entries(MEASURES)
  .map(([column, aggregate]) => `${aggregate} AS ${column}`)
  .join(", ");
