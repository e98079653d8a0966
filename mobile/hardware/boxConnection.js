import { createFrameParser } from "./frameParser";

const SERIES_GAP_MS = 2000;
const SCALE_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 3000;
// Retrying these would fail again, or repeat the permission prompt.
const PERMANENT_ERROR_CODES = ["bluetooth_denied", "bluetooth_unsupported", "box_unsupported"];

/**
 * Keeps a connection to the box `deviceId` until the returned function is called.
 * `events` has connected, disconnected, frameReceived, seriesEnded and scaleTimedOut.
 */
export function maintainBoxConnection(bluetooth, deviceId, events) {
  const timers = new Map();
  let disconnect;
  let isStopped = false;

  function restartTimer(name, delayMs, callback) {
    clearTimeout(timers.get(name));
    timers.set(name, setTimeout(callback, delayMs));
  }

  function clearTimers() {
    timers.forEach((timer) => clearTimeout(timer));
  }

  function restartScaleTimeout() {
    restartTimer("scaleTimeout", SCALE_TIMEOUT_MS, () => events.scaleTimedOut());
  }

  function handleFrame(frame) {
    if (isStopped) return;
    events.frameReceived(frame);
    restartTimer(frame.instrument, SERIES_GAP_MS, () => events.seriesEnded(frame.instrument));
    if (frame.instrument === "scale") restartScaleTimeout();
  }

  function handleDisconnection(errorCode = "box_unreachable") {
    if (isStopped) return;
    clearTimers();
    events.disconnected(errorCode);
    if (!PERMANENT_ERROR_CODES.includes(errorCode))
      restartTimer("reconnect", RECONNECT_DELAY_MS, connect);
  }

  async function connect() {
    // A new parser per connection, so a partial line never joins bytes from after a reconnect.
    const parseChunk = createFrameParser();
    try {
      disconnect = await bluetooth.connect(deviceId, {
        onData: (chunk) => parseChunk(chunk).forEach(handleFrame),
        onDisconnect: () => handleDisconnection(),
      });
    } catch (error) {
      handleDisconnection(error.code);
      return;
    }
    if (isStopped) {
      disconnect();
      return;
    }
    events.connected();
    restartScaleTimeout();
  }

  connect();
  return function stopConnection() {
    isStopped = true;
    clearTimers();
    disconnect?.();
  };
}
