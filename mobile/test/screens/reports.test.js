import { addDaysToDate } from "@doodhbahi/domain/dates";
import { screen } from "@testing-library/react-native";
import axios from "axios";
import {
  createCollection,
  createDairy,
  createStaffClient,
  getCurrentShift,
  openApp,
  press,
  server,
} from "../support/screens";

/** Yesterday has 10 L in the morning and 4 L in the evening. */
async function openProcessorApp() {
  const { admin, farmer } = await createDairy(server);
  const date = addDaysToDate(getCurrentShift(admin).date, -1);
  await createCollection(admin, farmer, { date });
  await createCollection(admin, farmer, { date, shift: "evening", litres: "4" });
  return openApp(await createStaffClient(admin, "processor"));
}

test("a card opens its report with the dashboard's filters", async () => {
  await openProcessorApp();

  await press("Both shifts", "Evening", "Total litres: 4");

  expect(await screen.findAllByText("₹168.00")).toHaveLength(2);
});

test("a recent entry names its site", async () => {
  await openProcessorApp();

  expect(await screen.findByText(/Evening · Rampur/)).toBeOnTheScreen();
});

test("a report drills down from site to farmer to entries", async () => {
  await openProcessorApp();

  await press("Total litres: 14", "By site", "Rampur", "1 · Test Farmer");

  expect(await screen.findByText("14 L · ₹588.00")).toBeOnTheScreen();
});

test.each([
  ["a report", ["Total litres: 14", "By milk type"], "cow,14.000,4.20,8.60,2,588.00"],
  ["History", ["More", "History"], "evening,Rampur,1,Test Farmer,cow,4.000"],
])("%s exports as CSV", async (_name, labels, expectedText) => {
  const { adapters } = await openProcessorApp();
  jest.spyOn(adapters.files, "shareDownloadedCsv");

  await press(...labels, "Export as CSV");

  expect((await axios(adapters.files.shareDownloadedCsv.mock.lastCall[1])).data).toContain(
    expectedText,
  );
});

test("Planning says when there is not enough history for a forecast", async () => {
  await openProcessorApp();

  await press("Planning");

  expect(await screen.findByText(/^Not enough history/)).toBeOnTheScreen();
});

test("Planning links to the thread of a site that has not reported", async () => {
  await openProcessorApp();

  await press("Planning", "1 site has not reported", "Rampur");

  expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
});
