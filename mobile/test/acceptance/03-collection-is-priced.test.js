import { screen } from "@testing-library/react-native";
import {
  createDairy,
  openApp,
  press,
  server,
  typeOnKeypad,
  waitForCollections,
} from "../support/screens";

test("10 L at fat 4.2 and SNF 8.6 is accepted at 420.00", async () => {
  const { admin } = await createDairy(server);
  await openApp(admin);
  await press("Collect");

  await typeOnKeypad("1", "10", "4.2", "8.6");
  expect(screen.getByText("₹420.00")).toBeOnTheScreen();
  await press("Save");

  expect(await waitForCollections(admin, 1)).toMatchObject([
    { amount: "420.00", status: "accepted", source: "manual" },
  ]);
});
