import { listRecentWindows } from "@doodhbahi/domain/cycleWindows";
import { screen } from "@testing-library/react-native";
import {
  createCollection,
  createDairy,
  createFarmer,
  getCurrentShift,
  openApp,
  press,
  server,
  waitForCollections,
} from "../support/screens";
import { chooseWindow } from "../support/cycles";

test("finalising days 1–10 issues one receipt per farmer and locks the entries", async () => {
  const { admin, site, farmer } = await createDairy(server);
  const secondFarmer = await createFarmer(admin, site, { code: "2" });
  const month = listRecentWindows("monthly", getCurrentShift(admin).date, 2)[1].start.slice(0, 7);
  await createCollection(admin, farmer, { date: `${month}-01` });
  await createCollection(admin, farmer, { date: `${month}-10` });
  await createCollection(admin, secondFarmer, { date: `${month}-05`, litres: "5" });
  await openApp(admin);

  await press("Payments", "New cycle", "10 days");
  await chooseWindow(`${month}-01`, `${month}-10`);
  await press("Preview", "Finalise");

  expect(await screen.findByText(/^2 receipts/)).toBeOnTheScreen();
  expect((await waitForCollections(admin, 3)).map(({ status }) => status)).toEqual([
    "paid",
    "paid",
    "paid",
  ]);
  await press("₹840.00");
  await screen.findByText("Receipt RMP-1");
  await press("₹420.00");
  expect(await screen.findByLabelText("Edit")).toBeDisabled();
});
