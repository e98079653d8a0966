import { bindActionCreators, configureStore } from "@reduxjs/toolkit";
import { createFakeHardwareBox } from "../../../dev/app/fakeHardwareBox";
import { maintainBoxConnection } from "../../hardware/boxConnection";
import { combineValues } from "../../screens/collect/entry";
import { hardwareActions, hardwareSlice } from "../../store/hardware";

const ANALYZER_FRAME = "A,FAT=4.2,SNF=8.6\n";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectBox() {
  const box = createFakeHardwareBox();
  const store = configureStore({ reducer: hardwareSlice.reducer });
  const actions = bindActionCreators(hardwareActions, store.dispatch);
  maintainBoxConnection(box, "box", actions);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...box,
    ...actions,
    getState: store.getState,
    sendWeights: (...weights) => weights.forEach((weight) => box.sendText(`W,${weight}\n`)),
    getEntry: (typedValues = {}) => combineValues(typedValues, store.getState(), {}),
  };
}

test("three frames within 0.02 of the latest are stable", async () => {
  const box = await connectBox();
  box.sendWeights("5.000", "12.430", "12.470", "12.450");
  expect(box.getEntry().isUnstable).toBe(false);
});

test("a difference of 0.021 is unstable, also after the series ends", async () => {
  const box = await connectBox();
  box.sendWeights("12.429", "12.450", "12.450");
  jest.advanceTimersByTime(2000);
  expect(box.getEntry().isUnstable).toBe(true);
});

test("a single frame becomes stable when its series ends after 2 s", async () => {
  const box = await connectBox();
  box.sendWeights("12.450");

  jest.advanceTimersByTime(1999);
  expect(box.getEntry().isUnstable).toBe(true);
  jest.advanceTimersByTime(1);
  expect(box.getEntry().isUnstable).toBe(false);
});

test("a short series that a disconnection cuts off stays unstable", async () => {
  const box = await connectBox();
  box.sendWeights("3.100");
  box.dropConnection();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(box.getEntry().isUnstable).toBe(true);
});

test("5 s without a scale frame reports the scale and keeps its value", async () => {
  const box = await connectBox();
  box.sendWeights("12.450");
  jest.advanceTimersByTime(4000);
  box.sendText(ANALYZER_FRAME);
  jest.advanceTimersByTime(1000);

  expect(box.getState().isScaleSilent).toBe(true);
  expect(box.getEntry().values.litres).toBe("12.450");
});

test("a reconnection discards the partial line", async () => {
  const box = await connectBox();
  box.sendText("W,1");
  box.dropConnection();
  await jest.advanceTimersByTimeAsync(3000);
  box.sendText("2.450\n");

  expect(box.getState().isConnected).toBe(true);
  expect(box.getEntry().values).toEqual({});
});

test.each([
  ["is not reused while it repeats", () => undefined, undefined],
  ["counts again after it changes", (box) => box.sendWeights("0.000"), "12.450"],
  ["counts again in a new series", () => jest.advanceTimersByTime(2000), "12.450"],
  ["counts again when the operator confirms it", (box) => box.readingsConfirmed(), "12.450"],
])("a saved weight %s", async (_name, causeEvent, expectedLitres) => {
  const box = await connectBox();
  box.sendWeights("12.450", "12.450", "12.450");
  box.readingsConsumed();

  causeEvent(box);
  box.sendWeights("12.450");

  expect(box.getEntry().values.litres).toBe(expectedLitres);
});

test("typing over a device value makes the source manual", async () => {
  const box = await connectBox();
  box.sendText(`W,12.450\n${ANALYZER_FRAME}`);
  expect([box.getEntry().source, box.getEntry({ fat: "4.2" }).source]).toEqual([
    "device",
    "manual",
  ]);
});

test("an unstable scale does not block typed litres", async () => {
  const box = await connectBox();
  box.sendWeights("1.000", "2.000");
  expect(box.getEntry({ litres: "10" }).isUnstable).toBe(false);
});
