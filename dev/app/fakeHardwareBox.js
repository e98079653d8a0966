// A default BLE notification holds 20 bytes.
const CHUNK_PATTERN = /[^]{1,20}/g;
const FRAME_INTERVAL_MS = 400;
const DEVICE = { id: "fake-box", name: "Fake milk box" };

const DELIVERIES = [
  { litres: 12.45, analyzerFrame: "A,FAT=4.2,SNF=8.6,CLR=28.5,WATER=0.0" },
  { litres: 6.8, analyzerFrame: "A,FAT=6.7,SNF=9.1,CLR=28.0,WATER=0.0" },
  { litres: 9.25, analyzerFrame: "A,FAT=3.8,SNF=8.4,CLR=28.0,WATER=1.5" },
];

/** Milk is poured, the weight settles, the analyzer reports, and the can is taken off. */
function listDeliveryFrames({ litres, analyzerFrame }) {
  const formatWeight = (share) => `W,${(litres * share).toFixed(3)}`;
  const repeatWeight = (share, frameCount) => Array(frameCount).fill(formatWeight(share));
  return [
    ...[0.2, 0.55, 0.9, 1.02].map(formatWeight),
    ...repeatWeight(1, 3),
    analyzerFrame,
    ...repeatWeight(1, 40),
    ...repeatWeight(0, 5),
  ];
}

/** Stands in for the Bluetooth adapter. `sendText` emits any bytes; `dropConnection` disconnects. */
export function createFakeHardwareBox({ playsDeliveries } = {}) {
  const frames = DELIVERIES.flatMap(listDeliveryFrames);
  let listeners = null;
  let timer;

  function sendText(text) {
    for (const chunk of text.match(CHUNK_PATTERN)) listeners?.onData(chunk);
  }

  function disconnect() {
    clearInterval(timer);
    listeners = null;
  }

  return {
    sendText,
    dropConnection() {
      const { onDisconnect } = listeners;
      disconnect();
      onDisconnect();
    },
    async startScan({ onDevice }) {
      onDevice(DEVICE);
      return () => undefined;
    },
    async connect(_deviceId, newListeners) {
      disconnect();
      listeners = newListeners;
      let frameIndex = 0;
      if (playsDeliveries)
        timer = setInterval(
          () => sendText(`${frames[frameIndex++ % frames.length]}\r\n`),
          FRAME_INTERVAL_MS,
        );
      return disconnect;
    },
  };
}
