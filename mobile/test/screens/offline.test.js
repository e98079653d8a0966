import { act, screen, waitFor } from "@testing-library/react-native";
import { createOperatorPhone } from "../support/queue";
import {
  createCollection,
  createFarmerClient,
  fillFields,
  getCurrentShift,
  openApp,
  press,
  renderApp,
  restartApp,
  returnToApp,
  saveEntry,
  waitForCollections,
} from "../support/screens";

/** Syncs once, and then starts the app again without a network. */
async function coldStartOffline() {
  const phone = await createOperatorPhone();
  await phone.admin.patch(`/farmers/${phone.farmer.id}`, { phone: "9000000042" });
  renderApp(phone);
  await screen.findByText("All entries are uploaded");
  await act(async () => phone.setAirplaneMode(true));
  restartApp(phone);
  return phone;
}

test("an entry saved and edited after an offline cold start uploads with the edit", async () => {
  const phone = await coldStartOffline();
  await saveEntry("1", "10", "4.2", "8.6");
  await press("This shift", "1 · Test Farmer", "Edit");
  await fillFields({ Litres: "11", Reason: "Typing error" });
  await press("Save");
  await screen.findByText("₹462.00");

  restartApp(phone);
  await screen.findByText("2 pending");
  await act(async () => phone.setAirplaneMode(false));

  await screen.findByText("All entries are uploaded");
  expect(await waitForCollections(phone.admin, 1)).toMatchObject([
    { litres: "11.000", edit_count: 1 },
  ]);
});

test("a voided entry leaves the shift's list", async () => {
  await coldStartOffline();
  await saveEntry("1", "10", "4.2", "8.6");

  await press("This shift", "1 · Test Farmer", "Void");
  await fillFields({ Reason: "Wrong farmer" });
  await press("Void the entry");

  expect(await screen.findByText("No entries in this shift yet")).toBeOnTheScreen();
});

test("the slip opens as an SMS to the farmer", async () => {
  const { adapters } = await coldStartOffline();
  jest.spyOn(adapters.sms, "compose");
  await saveEntry("1", "10", "4.2", "8.6");

  await press("This shift", "1 · Test Farmer", "Send SMS");

  expect(adapters.sms.compose).toHaveBeenCalledWith(
    "+919000000042",
    expect.stringContaining("Rate ₹42.00, amount ₹420.00"),
  );
});

test("signing out warns about pending entries", async () => {
  const { adapters } = await coldStartOffline();
  jest.spyOn(adapters.dialogs, "confirm").mockResolvedValue(false);
  await saveEntry("1", "10", "4.2", "8.6");

  await press("More", "Settings", "Sign out");

  expect(adapters.dialogs.confirm.mock.lastCall[0].message).toMatch(/^1 entry is not uploaded yet/);
});

test("a duplicate from another phone is replaced through an override request", async () => {
  const phone = await coldStartOffline();
  await saveEntry("1", "12", "4.2", "8.6");
  await createCollection(phone.admin, phone.farmer, getCurrentShift(phone.admin));
  await act(async () => phone.setAirplaneMode(false));
  await press("1 to check", "1 · Test Farmer", "Ask admin to approve", "Send");
  await screen.findByText("Waiting");
  screen.unmount();

  await openApp(phone.admin);
  await press("More", "Approval requests", "1 · Test Farmer", "Replace", "Confirm");

  await waitFor(async () =>
    expect((await phone.admin.get("/collections")).body.items).toMatchObject([
      { litres: "12.000" },
    ]),
  );
});

test("a revoked session signs the user out", async () => {
  const phone = await createOperatorPhone();
  renderApp(phone);
  await screen.findByText("All entries are uploaded");

  await phone.operator.post("/auth/logout");
  await returnToApp();

  expect(await screen.findByText("Register a new dairy")).toBeOnTheScreen();
});

test.each([
  ["home", [], "Earned, not paid yet"],
  ["opened article", ["Training", "Clean milking"], "Before milking"],
])("a farmer's %s shows offline with its age", async (_name, labels, expectedText) => {
  const { admin, farmer } = await createOperatorPhone();
  const phone = await openApp(await createFarmerClient(admin, farmer));
  await press(...labels);
  await screen.findByText(expectedText);
  await act(async () => phone.setAirplaneMode(true));

  restartApp(phone);
  await press(...labels);

  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a failure at start offers a restart", async () => {
  const phone = await createOperatorPhone();
  jest
    .spyOn(phone.adapters.storage, "listKeys")
    .mockRejectedValueOnce(new Error("Database locked"));
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
  renderApp(phone);

  await press("Restart");

  expect(await screen.findByText("All entries are uploaded")).toBeOnTheScreen();
});
