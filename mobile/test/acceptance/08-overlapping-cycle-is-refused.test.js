import { listRecentWindows } from "@doodhbahi/domain/cycleWindows";
import { screen } from "@testing-library/react-native";
import { chooseWindow } from "../support/cycles";
import {
  createDairy,
  createFinalisedCycle,
  getCurrentShift,
  openApp,
  press,
  server,
} from "../support/screens";

test("days 11–20 are refused once days 1–15 are finalised", async () => {
  const { admin, site } = await createDairy(server);
  const month = listRecentWindows("monthly", getCurrentShift(admin).date, 2)[1].start.slice(0, 7);
  await createFinalisedCycle(admin, site, { type: "d15", start: `${month}-01` });
  await openApp(admin);

  await press("Payments", "New cycle", "10 days");
  await chooseWindow(`${month}-11`, `${month}-20`);
  await press("Preview");

  expect(
    await screen.findByText("These dates overlap another cycle of this site"),
  ).toBeOnTheScreen();
  expect((await admin.get("/cycles")).body.items).toHaveLength(1);
});
