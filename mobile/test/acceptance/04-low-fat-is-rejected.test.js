import { screen } from "@testing-library/react-native";
import {
  createCollection,
  createDairy,
  openApp,
  press,
  saveEntry,
  server,
  waitForCollections,
} from "../support/screens";

test("fat below min_fat is rejected and counted on the dashboard", async () => {
  const { admin, farmer } = await createDairy(server);
  await createCollection(admin, farmer);
  await openApp(admin);
  await screen.findByLabelText("Rejections: 0");

  await press("Collect");
  await saveEntry("1", "10", "2.5", "8.6");

  const [collection] = await waitForCollections(admin, 2);
  expect(collection).toMatchObject({ status: "rejected", amount: "0.00" });
  await press("Dashboard");
  expect(await screen.findByLabelText("Rejections: 1")).toBeOnTheScreen();
});
