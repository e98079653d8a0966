import { finished, pipeline } from "node:stream/promises";
import { BYTE_ORDER_MARK, formatCsvRows } from "@doodhbahi/domain/csv";
import QueryStream from "pg-query-stream";
import { ApiError } from "./errors.js";

const ROWS_PER_CHUNK = 500;
// Each export holds a connection for as long as its client reads, so exports cannot fill the pool.
const MAX_CONCURRENT_EXPORTS = 4;
const STALLED_CLIENT_TIMEOUT_MS = 60_000;

let activeExportCount = 0;

async function* generateCsv(rows, columns, mapRow) {
  let prefix = BYTE_ORDER_MARK;
  let chunk = [columns];
  for await (const row of rows) {
    if (chunk.length === ROWS_PER_CHUNK) {
      yield prefix + formatCsvRows(chunk);
      prefix = "";
      chunk = [];
    }
    const values = mapRow(row);
    chunk.push(columns.map((column) => values[column]));
  }
  yield prefix + formatCsvRows(chunk);
}

async function streamQuery(pool, response, { fileName, query, columns, mapRow = (row) => row }) {
  const client = await pool.connect();
  response.attachment(fileName).setTimeout(STALLED_CLIENT_TIMEOUT_MS, () => response.destroy());
  // A cursor cannot report a lost connection while it is idle or closing, so race against it.
  const connectionLoss = new Promise((resolve, reject) => client.once("error", reject));
  try {
    const rows = client.query(
      new QueryStream(query.text, query.values, { batchSize: ROWS_PER_CHUNK }),
    );
    const transfer = pipeline(generateCsv(rows, columns, mapRow), response);
    // While it awaits rows, the pipeline does not notice that the client disconnected.
    await Promise.race([transfer, finished(response), connectionLoss]);
  } catch (error) {
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  } finally {
    // The connection is discarded, because an interrupted cursor leaves its state unknown.
    client.release(true);
  }
}

/**
 * Streams the result of `file.query` (`{ text, values }`) as a CSV attachment with `file.columns`.
 * The optional `file.mapRow` transforms each row first.
 */
export async function sendCsv(pool, response, file) {
  if (activeExportCount >= MAX_CONCURRENT_EXPORTS) {
    throw new ApiError(
      429,
      "throttled",
      `Exceeded the limit of ${MAX_CONCURRENT_EXPORTS} concurrent exports`,
    );
  }
  activeExportCount += 1;
  try {
    await streamQuery(pool, response, file);
  } finally {
    activeExportCount -= 1;
  }
}
