import { act, screen } from "@testing-library/react-native";
import {
  createDairy,
  createFarmer,
  createStaffClient,
  openApp,
  saveEntry,
  server,
  waitForCollections,
} from "../support/screens";

test("three entries saved in airplane mode reach the server once after reconnecting", async () => {
  const { admin, site } = await createDairy(server);
  await createFarmer(admin, site, { code: "2" });
  await createFarmer(admin, site, { code: "3" });
  const phone = await openApp(await createStaffClient(admin, "operator", [site]));
  await screen.findByText("All entries are uploaded");
  await act(async () => phone.setAirplaneMode(true));

  for (const code of ["1", "2", "3"]) await saveEntry(code, "10", "4.2", "8.6");
  expect(screen.getByText("3 pending")).toBeOnTheScreen();
  await act(async () => phone.setAirplaneMode(false));

  await screen.findByText("All entries are uploaded");
  const collections = await waitForCollections(admin, 3);
  expect(collections.map(({ farmer_code }) => farmer_code)).toEqual(["3", "2", "1"]);
});
