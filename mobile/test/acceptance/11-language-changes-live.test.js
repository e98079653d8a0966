import { screen } from "@testing-library/react-native";
import { createAdmin, openApp, press, server } from "../support/screens";

test("choosing Hindi in Settings changes the labels without a restart", async () => {
  await openApp(await createAdmin(server));
  await press("More", "Settings");

  await press("हिन्दी");

  expect(await screen.findByText("भाषा")).toBeOnTheScreen();
  expect(screen.queryByText("Settings")).toBeNull();
});
