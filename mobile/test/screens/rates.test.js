import { screen } from "@testing-library/react-native";
import {
  choosePickedFile,
  createAdmin,
  createCollection,
  createDairy,
  fillFields,
  getCurrentShift,
  openApp,
  press,
  readBody,
  server,
} from "../support/screens";

async function saveChartAndReadCells(admin) {
  await press("Next");
  await fillFields({ Name: "New rates" });
  await press("Next", "Save");
  await screen.findByText("In force");
  const { items } = await readBody(admin.get("/rate-charts"));
  return (await readBody(admin.get(`/rate-charts/${items[0].id}`))).cells;
}

async function openNewChart() {
  const admin = await createAdmin(server);
  const phone = await openApp(admin);
  await press("More", "Rate charts", "Create a rate chart");
  return { ...phone, admin };
}

test("a typed rate is saved for a band with an added boundary", async () => {
  const { admin } = await openNewChart();
  await press("Type the rates", "Fat bands");
  await fillFields({ "New boundary": "4.2" });
  await press("Add", "Done", "Fat 4.2–4.4 · SNF 8.5–8.9");

  await fillFields({ "Rate per litre": "42" });
  await press("Done");

  expect(await saveChartAndReadCells(admin)).toEqual([
    { fat_from: "4.2", fat_to: "4.5", snf_from: "8.5", snf_to: "9.0", rate: "42.00" },
  ]);
});

test("425 per kg of fat at 1.03 kg a litre gives 26.27 at fat 6.0", async () => {
  const { admin } = await openNewChart();
  await press("Price per kg", "1.03 kg");

  await fillFields({ "Price per kg of fat": "425" });
  await press("Generate the chart");

  expect((await saveChartAndReadCells(admin)).find(({ fat_from }) => fat_from === "6.0").rate).toBe(
    "26.27",
  );
});

test("an imported grid opens in the editor with its last bands extended", async () => {
  choosePickedFile(await openNewChart(), "rates.csv", ",8.0,8.5\n3.5,30,31\n4.0,32,33");

  await press("Import from a file");

  expect(await screen.findByLabelText("Fat 4.0–15.0 · SNF 8.5–12.0")).toHaveAccessibilityValue({
    text: "33.00",
  });
});

test("a refused file shows its cause", async () => {
  choosePickedFile(await openNewChart(), "rates.csv", ",27,28\n3.5,30,31\n4.0,32,33");

  await press("Import from a file");

  expect(await screen.findByText(/^This is a fat × CLR chart/)).toBeOnTheScreen();
});

test("an edit shows its effect on the last 10 days before it is saved", async () => {
  const { admin, farmer } = await createDairy(server);
  await createCollection(admin, farmer, getCurrentShift(admin));
  await openApp(admin);
  await press("More", "Rate charts", "Cow rates", "Edit", "Fat 4.0–4.4 · SNF 8.5–8.9");

  await fillFields({ "Rate per litre": "43.50" });
  await press("Done", "Next", "Next");

  expect(await screen.findByText("₹420.00 → ₹435.00")).toBeOnTheScreen();
});

test("deleting the only chart in force says so", async () => {
  const { adapters } = await openApp((await createDairy(server)).admin);
  jest.spyOn(adapters.dialogs, "confirm").mockResolvedValue(false);

  await press("More", "Rate charts", "Cow rates", "Delete");

  expect(adapters.dialogs.confirm.mock.lastCall[0].message).toMatch(
    /^This is the only chart in force/,
  );
});
