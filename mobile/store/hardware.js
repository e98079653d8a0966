import { createSlice } from "@reduxjs/toolkit";
import {
  applyFrame,
  consumeReading,
  EMPTY_READING,
  endSeries,
  interruptSeries,
} from "../hardware/readings";

function updateReadings(state, update) {
  state.scale = update(state.scale);
  state.analyzer = update(state.analyzer);
}

export const hardwareSlice = createSlice({
  name: "hardware",
  initialState: {
    isConnected: false,
    errorCode: null,
    retryCount: 0,
    isScaleSilent: false,
    scale: EMPTY_READING,
    analyzer: EMPTY_READING,
  },
  reducers: {
    connected(state) {
      Object.assign(state, { isConnected: true, errorCode: null });
    },
    disconnected(state, { payload: errorCode }) {
      Object.assign(state, { isConnected: false, isScaleSilent: false, errorCode });
      updateReadings(state, interruptSeries);
    },
    closed: ({ retryCount }) => ({ ...hardwareSlice.getInitialState(), retryCount }),
    retryRequested(state) {
      state.retryCount += 1;
    },
    frameReceived(state, { payload: { instrument, values } }) {
      state[instrument] = applyFrame(state[instrument], values);
      if (instrument === "scale") state.isScaleSilent = false;
    },
    seriesEnded(state, { payload: instrument }) {
      state[instrument] = endSeries(state[instrument]);
    },
    scaleTimedOut(state) {
      state.isScaleSilent = true;
    },
    readingsConsumed: (state) => updateReadings(state, consumeReading),
    readingsConfirmed: (state) =>
      updateReadings(state, (reading) => ({ ...reading, consumedValues: null })),
  },
  selectors: { selectHardware: (state) => state },
});

export const hardwareActions = hardwareSlice.actions;
export const { selectHardware } = hardwareSlice.selectors;
