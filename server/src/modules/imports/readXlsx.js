import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { createFileError, isFileErrorCode } from "./errors.js";

const WORKER_URL = new URL("xlsx/worker.js", import.meta.url);
// A small young generation frees inflated chunks sooner, which lowers the peak memory.
const WORKER_LIMITS = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 2 };
const WORKER_TIMEOUT_MS = 10_000;
const EXHAUSTION_CODES = ["ERR_WORKER_OUT_OF_MEMORY", "ABORT_ERR"];

function classifyWorkerError({ code }) {
  if (isFileErrorCode(code)) return code;
  return EXHAUSTION_CODES.includes(code) ? "workbook_too_large" : "unreadable_workbook";
}

/** The worker exits without a message or an error if the archive ends inside a file. */
async function receiveSheets(worker) {
  let sheets;
  worker.once("message", (message) => {
    sheets = message;
  });
  await once(worker, "exit", { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) });
  if (!sheets) throw createFileError("unreadable_workbook");
  return sheets;
}

/** A worker bounds the time and memory that a workbook can take, and frees the event loop. */
export async function readXlsxSheets(bytes) {
  const worker = new Worker(WORKER_URL, { workerData: bytes, resourceLimits: WORKER_LIMITS });
  try {
    return await receiveSheets(worker);
  } catch (error) {
    throw createFileError(classifyWorkerError(error));
  } finally {
    await worker.terminate();
  }
}
