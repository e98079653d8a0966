import { LRUCache } from "lru-cache";
import { selectRateCells } from "./queries.js";

const MAX_CACHED_CELL_COUNT = 60_000;

// A stored chart's cells never change, so this cache needs no invalidation between processes.
const cellsByChartId = new LRUCache({
  maxSize: MAX_CACHED_CELL_COUNT,
  sizeCalculation: (cells) => cells.length,
});

/** Returns `chart` with its `cells`. */
export async function attachCells(db, scope, chart) {
  let cells = cellsByChartId.get(chart.id);
  if (!cells) {
    cells = await selectRateCells(db, scope, chart.id);
    cellsByChartId.set(chart.id, cells);
  }
  return { ...chart, cells };
}
