import { screen } from "@testing-library/react-native";
import { createAdmin, createSite, fillFields, openApp, press, server } from "../support/screens";

test("a second farmer with the same code is refused and not saved", async () => {
  const admin = await createAdmin(server);
  await createSite(admin);
  await openApp(admin);
  await press("More", "Farmers");
  await screen.findByText("No farmers at this site yet");
  await press("Register a farmer");
  await fillFields({ Code: "7", Name: "First Farmer" });
  await press("Save");
  await screen.findByText("7 · First Farmer");

  await press("Register a farmer");
  await fillFields({ Code: "007", Name: "Second Farmer" });
  await press("Save");

  expect(await screen.findByText("Code already used")).toBeOnTheScreen();
  expect((await admin.get("/farmers")).body.items).toHaveLength(1);
});
