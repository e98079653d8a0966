import pino from "pino";

const FLUSH_INTERVAL_MS = 100;

/** Omits other properties, because a pg error's `detail` and a parser's `body` hold user data. */
function serialiseError({ name, code, message, stack, cause }) {
  return { name, code, message, stack, cause: cause && serialiseError(cause) };
}

/** Writes lines in groups, which saves a system call per request. pino flushes them on exit. */
function createBufferedStdout() {
  return pino.destination({ sync: false, minLength: 4096, periodicFlush: FLUSH_INTERVAL_MS });
}

export function createLogger({ level = "info", destination = createBufferedStdout() } = {}) {
  return pino({ level, serializers: { err: serialiseError } }, destination);
}
