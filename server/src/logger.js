import pino from "pino";

/** Omits other properties, because a pg error's `detail` and a parser's `body` hold user data. */
function serialiseError({ name, code, message, stack, cause }) {
  return { name, code, message, stack, cause: cause && serialiseError(cause) };
}

export function createLogger({ level = "info", destination } = {}) {
  return pino({ level, serializers: { err: serialiseError } }, destination);
}
