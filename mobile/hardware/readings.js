// The reading of one instrument. Frames less than 2 s apart form a series; boxConnection keeps time.
import Big from "big.js";

const STABLE_FRAME_COUNT = 3;
const TOLERANCE = "0.02";

export const EMPTY_READING = {
  recentFrames: [],
  isSeriesOpen: false,
  isStable: false,
  consumedValues: null,
};

function isWithinTolerance(values, latestValues) {
  return Object.keys({ ...values, ...latestValues }).every(
    (field) =>
      values[field] &&
      latestValues[field] &&
      Big(values[field]).minus(latestValues[field]).abs().lte(TOLERANCE),
  );
}

function areFramesConsistent(frames) {
  return frames.every((values) => isWithinTolerance(values, frames.at(-1)));
}

export function applyFrame({ recentFrames, isSeriesOpen, consumedValues }, values) {
  const frames = isSeriesOpen ? [...recentFrames, values].slice(-STABLE_FRAME_COUNT) : [values];
  const isRepeat = isSeriesOpen && consumedValues && isWithinTolerance(consumedValues, values);
  return {
    recentFrames: frames,
    isSeriesOpen: true,
    isStable: frames.length === STABLE_FRAME_COUNT && areFramesConsistent(frames),
    consumedValues: isRepeat ? consumedValues : null,
  };
}

/** The instrument stopped sending on a live connection, so even a short series is complete. */
export function endSeries(reading) {
  return { ...reading, isSeriesOpen: false, isStable: areFramesConsistent(reading.recentFrames) };
}

/** The connection dropped, so a short series may be incomplete and does not become stable. */
export function interruptSeries(reading) {
  return { ...reading, isSeriesOpen: false };
}

export function consumeReading(reading) {
  return { ...reading, consumedValues: reading.recentFrames.at(-1) ?? null };
}

/** Returns the latest values, or no values if a saved entry has already used them. */
export function getUnusedValues({ recentFrames, consumedValues }) {
  return consumedValues ? {} : (recentFrames.at(-1) ?? {});
}
