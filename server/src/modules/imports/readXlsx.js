import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { MAX_UNZIPPED_BYTES } from "@doodhbahi/domain/imports/limits";
import { Parse } from "unzipper-esm";
import { ApiError } from "../../http/errors.js";
import { createFileError } from "./errors.js";

const WORKER_HEAP_LIMIT_MB = 128;
const WORKER_TIMEOUT_MS = 10_000;

/**
 * Counts the bytes as they inflate, because the sizes that an archive declares can be false.
 * It uses the unzip library of read-excel-file, so that both see the same entries.
 */
async function assertUnzippedSize(bytes) {
  let byteCount = 0;
  for await (const entry of new Parse({ forceStream: true }).end(bytes)) {
    if (byteCount + entry.vars.uncompressedSize > MAX_UNZIPPED_BYTES)
      throw createFileError("workbook_too_large");
    for await (const chunk of entry) {
      byteCount += chunk.length;
      if (byteCount > MAX_UNZIPPED_BYTES) throw createFileError("workbook_too_large");
    }
  }
}

/** A worker bounds the memory of a sparse sheet, and keeps parsing off the event loop. */
async function parseInWorker(bytes) {
  const worker = new Worker(new URL("xlsxWorker.js", import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
  });
  try {
    const [sheets] = await once(worker, "message", {
      signal: AbortSignal.timeout(WORKER_TIMEOUT_MS),
    });
    if (!sheets) throw createFileError("too_many_rows");
    return sheets;
  } finally {
    await worker.terminate();
  }
}

export async function readXlsxSheets(bytes) {
  try {
    await assertUnzippedSize(bytes);
    return await parseInWorker(bytes);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const isOverLimit = error.code === "ERR_WORKER_OUT_OF_MEMORY" || error.name === "AbortError";
    throw createFileError(isOverLimit ? "too_many_rows" : "unreadable_workbook");
  }
}
