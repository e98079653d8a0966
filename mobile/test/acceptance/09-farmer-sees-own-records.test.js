import { screen } from "@testing-library/react-native";
import {
  createCollection,
  createDairy,
  createFarmer,
  createFarmerClient,
  openApp,
  press,
  server,
} from "../support/screens";

async function openFarmerApp() {
  const { admin, site, farmer: otherFarmer } = await createDairy(server);
  const farmer = await createFarmer(admin, site, { code: "2", bank_account: "000123456789" });
  await createCollection(admin, farmer, { litres: "5" });
  await createCollection(admin, otherFarmer, { litres: "10" });
  await openApp(await createFarmerClient(admin, farmer));
}

test("a farmer's History shows only their own entries", async () => {
  await openFarmerApp();

  await press("History");

  expect(await screen.findByText("5 L · Fat 4.2 · SNF 8.6")).toBeOnTheScreen();
  expect(screen.queryByText(/^10 L/)).toBeNull();
});

test("a farmer's bank account number is masked", async () => {
  await openFarmerApp();

  await press("Profile");

  expect(await screen.findByText("••••6789")).toBeOnTheScreen();
  expect(screen.queryByText(/000123456789/)).toBeNull();
});
