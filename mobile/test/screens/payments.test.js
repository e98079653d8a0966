import { listRecentWindows } from "@doodhbahi/domain/cycleWindows";
import { act, screen } from "@testing-library/react-native";
import axios from "axios";
import {
  createCollection,
  createCycle,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  createSite,
  fillFields,
  getCurrentShift,
  openApp,
  press,
  server,
} from "../support/screens";

async function openDraftCycle() {
  const dairy = await createDairy(server);
  await createCollection(dairy.admin, dairy.farmer);
  await createCycle(dairy.admin, dairy.site);
  const phone = await openApp(dairy.admin);
  await press("Payments", "Rampur");
  await screen.findByText("1 · Test Farmer");
  return { ...dairy, ...phone };
}

/** The cycle has a cash farmer with 420.00 and a bank farmer with 210.00. */
async function openFinalisedCycle() {
  const { admin, site, farmer } = await createDairy(server);
  const bankFarmer = await createFarmer(admin, site, {
    code: "2",
    name: "Bank Farmer",
    bank_account: "000123456789012345",
    bank_branch_code: "TEST0000001",
  });
  await createCollection(admin, farmer);
  await createCollection(admin, bankFarmer, { litres: "5" });
  await createFinalisedCycle(admin, site);
  const phone = await openApp(admin);
  await press("Payments", "Rampur");
  await screen.findByText("2 · Bank Farmer");
  return { ...phone, admin };
}

test("an advance typed as 1,500 is 1,500.00", async () => {
  await openApp((await createDairy(server)).admin);
  await press("More", "Farmers", "1 · Test Farmer", "Passbook", "Add an entry");

  await fillFields({ Amount: "1,500" });
  await press("Save");

  expect(await screen.findByText("+₹1,500.00")).toBeOnTheScreen();
});

test("an advance that is corrected after a lost reply is stored once, as corrected", async () => {
  const { admin } = await createDairy(server);
  const { proxy } = await openApp(admin);
  await press("More", "Farmers", "1 · Test Farmer", "Passbook", "Add an entry");
  await fillFields({ Amount: "1500" });
  proxy.getFault = ({ url }) => (url === "/ledger-entries" ? "lost_reply" : "none");
  await press("Save");
  await screen.findByText(/connection/);

  proxy.getFault = () => "none";
  await fillFields({ Amount: "150" });
  await press("Save");

  await screen.findByText("+₹150.00");
  expect((await admin.get("/ledger-entries")).body.items).toMatchObject([{ amount: "150.00" }]);
});

test("offline, Finalise says that a connection is needed", async () => {
  const { setAirplaneMode } = await openDraftCycle();

  await act(async () => setAirplaneMode(true));

  expect(screen.getByText("Finalising needs a connection")).toBeOnTheScreen();
  expect(screen.getByLabelText("Finalise")).toBeDisabled();
});

test("an entry that arrives after the preview refreshes it instead of finalising", async () => {
  const { admin, farmer } = await openDraftCycle();
  await createCollection(admin, farmer, { shift: "evening" });

  await press("Finalise");

  expect(await screen.findByText(/^The total changed/)).toBeOnTheScreen();
  expect(await screen.findAllByText("₹840.00")).toHaveLength(2);
});

test("an interrupted payment run resumes with the remaining sites", async () => {
  const { admin } = await createDairy(server);
  const date = listRecentWindows("d10", getCurrentShift(admin).date, 2)[1].start;
  for (let index = 0; index < 12; index += 1)
    await createCollection(admin, await createFarmer(admin, await createSite(admin)), { date });
  const { proxy } = await openApp(admin);
  let finaliseCount = 0;
  proxy.getFault = ({ url }) =>
    url === "/payment-runs/finalise" && ++finaliseCount === 2 ? "lost_request" : "none";

  await press("Payments", "Pay all sites", "Preview", "Finalise 12 sites", "Finalise 2 sites");

  expect(await screen.findByText("Sites finalised: 12 of 12")).toBeOnTheScreen();
  expect((await admin.get("/receipts/totals")).body).toMatchObject({
    count: 12,
    amount: "5040.00",
  });
});

test("the bank file downloads with the account number unchanged", async () => {
  const { adapters } = await openFinalisedCycle();
  jest.spyOn(adapters.files, "shareDownloadedCsv");

  await press("Payout", "Create the bank file", "Download the file");

  const [, request] = adapters.files.shareDownloadedCsv.mock.lastCall;
  expect((await axios(request)).data).toContain(
    "Bank Farmer,000123456789012345,TEST0000001,210.00,RMP-2",
  );
});

test("the cash sheet lists only farmers without bank details", async () => {
  const { adapters } = await openFinalisedCycle();
  jest.spyOn(adapters.printer, "printHtml");

  await press("Payout", "Print the cash sheet");

  expect(adapters.printer.printHtml.mock.lastCall[0].match(/RMP-\d/g)).toEqual(["RMP-1"]);
});

test("a receipt is marked as paid in cash", async () => {
  const { admin } = await openFinalisedCycle();

  await press("1 · Test Farmer", "Mark as paid", "Confirm the payment");

  await screen.findByText("Mark as not paid");
  expect((await admin.get("/receipts")).body.items).toMatchObject([
    { payout_method: "cash" },
    { payout_status: "pending" },
  ]);
});

test("a receipt is shared as a PDF named by its number", async () => {
  const { adapters } = await openFinalisedCycle();
  jest.spyOn(adapters.printer, "renderPdf").mockImplementation(async (html) => html);
  jest.spyOn(adapters.files, "sharePdf");

  await press("2 · Bank Farmer", "Share as PDF");

  expect(adapters.files.sharePdf).toHaveBeenCalledWith(
    "RMP-2.pdf",
    expect.stringContaining("••••2345"),
  );
});

test("a receipt explains the change from the previous one", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, farmer);
  await createCollection(admin, farmer, { date: "2026-06-15", litres: "12" });
  await createFinalisedCycle(admin, site);
  await createFinalisedCycle(admin, site, { start: "2026-06-11" });
  await openApp(admin);

  await press("Payments", "₹504.00", "1 · Test Farmer");

  expect(await screen.findByText("₹84.00 more than the last receipt.")).toBeOnTheScreen();
  expect(screen.getByText("More milk")).toBeOnTheScreen();
});
