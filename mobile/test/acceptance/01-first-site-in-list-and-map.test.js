import { screen } from "@testing-library/react-native";
import {
  fillFields,
  generateEmail,
  openApp,
  press,
  readSentCode,
  server,
  TEST_PASSWORD,
} from "../support/screens";

test("a new admin's first site appears in the list and on the map with its label", async () => {
  const email = generateEmail();
  await openApp();
  await press("Register a new dairy");
  await fillFields({ "Your name": "Test Admin", Email: email, Password: TEST_PASSWORD });
  await press("Send code");
  await screen.findByText(/^Code sent/);
  await fillFields({ "6-digit code": await readSentCode(server, email) });
  await press("Create account");
  await fillFields({ "Organisation name": "Test Dairy" });
  await press("Create organisation", "Add your first site");

  await fillFields({ Name: "Rampur", Code: "RMP", Latitude: "26.9", Longitude: "75.8" });
  await press("Village center", "Save", "Sites");

  expect(await screen.findByText("RMP · Village center")).toBeOnTheScreen();
  await press("Show map");
  expect(await screen.findByLabelText("Rampur")).toHaveTextContent(/Rampur/);
});
