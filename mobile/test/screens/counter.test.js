import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { AppError } from "../../utils/AppError";
import { createOperatorPhone } from "../support/queue";
import { addDaysToDate } from "@doodhbahi/domain/dates";
import {
  createCollection,
  createFarmer,
  getCurrentShift,
  pairHardwareBox,
  press,
  renderApp,
  returnToApp,
  saveEntry,
  sendFrames,
  typeOnKeypad,
  waitForCollections,
} from "../support/screens";

async function openCounter() {
  const phone = await createOperatorPhone();
  renderApp(phone);
  return phone;
}

afterEach(() => jest.useRealTimers());

test("values without a rate are not saved", async () => {
  const { adapters } = await openCounter();

  await typeOnKeypad("1", "10", "9.0", "8.6");
  await press("Save");

  expect(screen.getByText("No rate for these values")).toBeOnTheScreen();
  expect(await adapters.storage.listKeys("queue/")).toEqual([]);
});

test("litres past the input limit name the limit", async () => {
  await openCounter();

  await typeOnKeypad("1", "201", "4.2");

  expect(screen.getByText("Litres · Must be from 0.1 to 200")).toBeOnTheScreen();
});

test("a manual rejection needs no fat or SNF", async () => {
  const { admin } = await openCounter();

  await typeOnKeypad("1", "10");
  await press("Reject", "Sour", "Reject this milk");

  expect(await waitForCollections(admin, 1)).toMatchObject([
    { status: "rejected", reject_reason: "sour", fat: null },
  ]);
});

test("a blank SNF is derived from CLR 28.5 and fat 4.2 as 8.6", async () => {
  const { admin } = await openCounter();

  await saveEntry("1", "10", "4.2", "", "28.5");

  expect(await waitForCollections(admin, 1)).toMatchObject([{ snf: "8.6", clr: "28.5" }]);
});

test("a double tap saves once", async () => {
  const { adapters, setAirplaneMode } = await openCounter();
  await typeOnKeypad("1", "10", "4.2", "8.6");
  const saveKey = screen.getByText("Save");

  await act(async () => {
    setAirplaneMode(true);
    fireEvent.press(saveKey);
    fireEvent.press(saveKey);
  });

  expect(await adapters.storage.listKeys("queue/")).toHaveLength(1);
});

test("a failed storage write shows an error and keeps the form", async () => {
  const { adapters } = await openCounter();
  await typeOnKeypad("1", "10", "4.2", "8.6");
  jest.spyOn(adapters.storage, "setItem").mockRejectedValue(new Error("Disk full"));

  await press("Save");

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Litres")).toHaveAccessibilityValue({ text: "10" });
});

test("typing the code of a farmer who already delivered warns at once", async () => {
  await openCounter();
  await saveEntry("1", "10", "4.2", "8.6");

  await typeOnKeypad("01");

  expect(screen.getByText("Already delivered in this shift")).toBeOnTheScreen();
});

test("a scanned card selects its farmer", async () => {
  await openCounter();
  await press("Scan a code card");

  fireEvent(await screen.findByLabelText("Scanned text"), "submitEditing", {
    nativeEvent: { text: "1" },
  });

  expect(screen.getByText("Test Farmer")).toBeOnTheScreen();
});

test("with speech on, saving speaks litres and amount", async () => {
  const { adapters } = await openCounter();
  jest.spyOn(adapters.speech, "speak");
  await press("More", "Settings");
  fireEvent(screen.getByLabelText("Speak each entry"), "valueChange", true);
  await press("Back", "Collect");

  await saveEntry("1", "10", "4.2", "8.6");

  expect(adapters.speech.speak).toHaveBeenCalledWith("10 litres, ₹420.00", "en");
});

test("without a chart, an operator is told to ask the admin", async () => {
  const phone = await createOperatorPhone();
  await phone.admin.delete(`/rate-charts/${phone.chart.id}`);

  renderApp(phone);

  expect(await screen.findByText("Ask your admin to create a rate chart.")).toBeOnTheScreen();
});

test("Save is disabled, with the reason, while the weight changes", async () => {
  const phone = await openCounter();
  await pairHardwareBox();

  await sendFrames(phone, "W,3.000", "W,7.500", "W,12.450");

  expect(screen.getByText("Save")).toBeDisabled();
  expect(screen.getByText("Waiting for a steady reading")).toBeOnTheScreen();
});

test("a connected box that sends nothing shows Scale not responding", async () => {
  await openCounter();

  await pairHardwareBox();

  expect(await screen.findByText("Scale not responding")).toBeOnTheScreen();
});

test("denied Bluetooth offers to open the phone's settings", async () => {
  const { adapters } = await openCounter();
  jest.spyOn(adapters.bluetooth, "startScan").mockRejectedValue(new AppError("bluetooth_denied"));

  await press("Hardware box", "Search for the box", "Open settings");

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("the shift's list names a regular farmer who has not come", async () => {
  const phone = await createOperatorPhone();
  const { date, shift } = getCurrentShift(phone.admin);
  await createFarmer(phone.admin, phone.site, { name: "Occasional Farmer" });
  await createCollection(phone.admin, phone.farmer, { date: addDaysToDate(date, -1), shift });
  renderApp(phone);

  await press("This shift", "Not come yet (1)");

  expect(screen.getByText("1 · Test Farmer")).toBeOnTheScreen();
});

test("date and shift roll over in the organisation's zone while the app stays open", async () => {
  await openCounter();
  await screen.findByText("All entries are uploaded");

  jest.useFakeTimers({
    now: new Date("2026-06-10T23:30:00Z"),
    advanceTimers: true,
    doNotFake: [
      "nextTick",
      "setTimeout",
      "clearTimeout",
      "setInterval",
      "clearInterval",
      "setImmediate",
      "queueMicrotask",
    ],
  });
  await returnToApp();

  await waitFor(() => expect(screen.getByText("11 Jun · Morning")).toBeOnTheScreen());
});
