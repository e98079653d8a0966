import { explainPayChange, listWindowCollections } from "@doodhbahi/domain/payChange";
import { attachCells } from "../rateCharts/cells.js";
import { selectRateChart } from "../rateCharts/queries.js";
import { selectPreviousReceipt } from "../receipts/queries.js";
import { attachCollections, getReceipt } from "../receipts/service.js";

async function loadLastCharts(db, scope, receipt) {
  const chartIds = new Map(
    listWindowCollections(receipt).map(({ milk_type, chart_id }) => [milk_type, chart_id]),
  );
  const charts = {};
  for (const [milkType, chartId] of chartIds) {
    charts[milkType] = await attachCells(db, scope, await selectRateChart(db, scope, chartId));
  }
  return charts;
}

/** `previous` is null for a farmer's first receipt. */
export async function getPayChange({ pool }, scope, receiptId) {
  const receipt = await getReceipt(pool, scope, receiptId);
  const previous = await selectPreviousReceipt(pool, scope, receipt);
  if (!previous) return { previous: null, difference: null, parts: [] };

  const [previousReceipt] = await attachCollections(pool, scope, [previous]);
  const { id, start, end, net } = previous;
  return {
    previous: { id, start, end, net },
    ...explainPayChange(
      receipt,
      previousReceipt,
      await loadLastCharts(pool, scope, previousReceipt),
    ),
  };
}
